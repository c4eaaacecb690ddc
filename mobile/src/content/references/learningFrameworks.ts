import type { Article, ArticleSection } from '../article';
import { sectionsFromTags } from './sectionsFromTags';

const EYLF = 'Early Years Learning Framework (EYLF) V2.0';
const MTOP = 'My Time, Our Place (MTOP) V2.0';

const PRINCIPLES: ArticleSection[] = [
  {
    heading: 'Secure, respectful and reciprocal relationships',
    text: 'Children explore when they trust the adult beside them. Notice what each child is feeling, answer warmly and reliably, and help them do the same for each other.',
  },
  {
    heading: 'Partnerships',
    text: 'Families know their children best. Swap what you each see, decide things together, and work with schools and specialists when a child needs it.',
  },
  {
    heading: 'Respect for diversity',
    text: 'Families live, speak and raise children in many ways. Learn about each one, and let it show in your home and your program.',
  },
  {
    heading: 'Aboriginal and Torres Strait Islander perspectives',
    text: 'Every child should learn whose Country they are on, and Aboriginal and Torres Strait Islander children should see their cultures honoured. Be guided by local Elders and community, all year round.',
  },
  {
    heading: 'Equity, inclusion and high expectations',
    text: 'Expect that every child can succeed. When one is not joining in, look for the barrier in the space, the routine or your own habits, and remove it.',
  },
  {
    heading: 'Sustainability',
    text: 'This covers caring for nature, treating people fairly and using resources wisely. Give children real ways to take part, such as mending, growing and sharing.',
  },
  {
    heading: 'Critical reflection and ongoing professional learning',
    text: 'Go past what happened to why, whom it served and what you assumed. Seek other views, keep learning, and change what you do as a result.',
  },
  {
    heading: 'Collaborative leadership and teamwork',
    text: 'You lead even when you work alone. Share ideas and responsibility with your coordinator, other educators and families.',
  },
];

const HOLISTIC: ArticleSection = {
  heading: 'Holistic, integrated and interconnected approaches',
  text: 'Body, feelings, friendships and thinking grow together. One good experience serves several of them, so plan for the whole child and not for separate subjects.',
};
const CULTURAL: ArticleSection = {
  heading: 'Cultural responsiveness',
  text: 'Know how your own background shapes what you see as normal. Learn from each family, make room for their languages and ways, and act when someone is treated unfairly.',
};

const EYLF_PRACTICES: ArticleSection[] = [
  HOLISTIC,
  {
    heading: 'Responsiveness to children',
    text: 'Start from what a child already knows, can do and cares about. Join their play, and be ready to set your plan aside for a better idea of theirs.',
  },
  {
    heading: 'Play-based learning and intentionality',
    text: 'Young children learn by playing, and they play with purposes of their own. Your part is deliberate too: choosing materials, asking, showing, or standing back.',
  },
  {
    heading: 'Learning environments',
    text: 'Your rooms, yard, timetable and mood all teach. Offer open-ended materials, time outside, places to be quiet, and long stretches without interruption.',
  },
  CULTURAL,
  {
    heading: 'Continuity of learning and transitions',
    text: 'Arriving, packing up, and starting school are all changes. Keep familiar threads running through them, and pass on what the next adult needs to know.',
  },
  {
    heading: 'Assessment and evaluation for learning, development and wellbeing',
    text: 'Assessment asks what a child is learning. Evaluation asks how well your plans and teaching worked. Both feed the next plan, and children and families have a say in each.',
  },
];

const MTOP_PRACTICES: ArticleSection[] = [
  HOLISTIC,
  {
    heading: 'Collaboration with children and young people',
    text: 'It is their time. Plan the afternoon with them, settle the rules together, and let them run things.',
  },
  {
    heading: 'Play, leisure and intentionality',
    text: 'After a school day, children need to choose, play and unwind. Be deliberate about what you offer and when you join in, without turning it into more school.',
  },
  {
    heading: 'Environments',
    text: 'Older children need room to move, somewhere to flop, and a place where a project can stay set up, out of the little ones’ reach.',
  },
  CULTURAL,
  {
    heading: 'Continuity and transitions',
    text: 'A school child moves between home, school and care every day. Make each handover predictable, and keep in touch with the adults on the other side of it.',
  },
  {
    heading: 'Assessment and evaluation for wellbeing, learning and development',
    text: 'Notice how children are faring and what they get from the program. Ask them what they think, and change it in response.',
  },
];

const OUTCOMES: Record<string, string> = {
  1: 'A child works out who they are from how they are treated. Look for settling, trying things alone, pride in their family and kindness to others.',
  2: 'Children learn to be part of a group and a place. Look for helping, curiosity about difference, a sense of what is fair and care for living things.',
  3: 'Wellbeing takes in body and mind. Look for naming and managing feelings, growing physical skill, and a child looking after their own health and safety.',
  4: 'This is about how a child learns. Look for wondering, testing ideas, sticking with something hard and using a discovery somewhere new.',
  5: 'Children share meaning in many ways. Look for gesture, talk in any language, stories, art, music, marks and the use of technology.',
};

function articlesOf(
  frameworkId: string,
  shelf: string,
  ages: string,
  practices: ArticleSection[],
): Article[] {
  const name = frameworkId.toUpperCase();
  return [
    {
      id: `${frameworkId}-outcomes`,
      shelf,
      icon: 'star',
      title: `${name} outcomes`,
      summary: `The five outcomes for ${ages}`,
      sections: sectionsFromTags(frameworkId, 'Outcome', OUTCOMES),
    },
    {
      id: `${frameworkId}-principles`,
      shelf,
      icon: 'compass',
      title: `${name} principles`,
      summary: 'Eight beliefs that good practice rests on',
      sections: PRINCIPLES,
    },
    {
      id: `${frameworkId}-practices`,
      shelf,
      icon: 'hand-left',
      title: `${name} practices`,
      summary: 'Seven ways of putting them to work',
      sections: practices,
    },
  ];
}

export const LEARNING_FRAMEWORK_ARTICLES: Article[] = [
  ...articlesOf('eylf', EYLF, 'children from birth until school', EYLF_PRACTICES),
  ...articlesOf('mtop', MTOP, 'school children', MTOP_PRACTICES),
];
