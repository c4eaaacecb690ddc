import type { Article } from '../article';

export const EVERY_DAY: Omit<Article, 'shelf'>[] = [
  {
    id: 'guide-daily-record',
    icon: 'sunny',
    title: 'The Daily Record',
    summary: 'Arrivals, meals, sleeps and the rest',
    sections: [
      {
        heading: 'Log for everyone at once',
        text: 'Tap a tile on Home, such as “Check in”. The children who are due or here are ticked, and the time is now. Fill it in once and tap “Save”. If one child differed, tap “Adjust” beside their name first. An activity chosen under “From your plans” marks that plan done.',
      },
      {
        heading: 'Sleeps',
        text: 'Tap “Sleep” as they drop off and leave the waking time empty. Later, tap “Woke up” at the top of Home.',
      },
      {
        heading: 'Before and after school, and overnight',
        text: 'Check a child in and out as often as they come. For a night, turn on “Staying overnight” when you check them in, and check them out in the morning as usual. The night counts once, on the day it began.',
      },
      {
        heading: 'Changing an entry, or another day',
        text: 'Open the child, then “Daily Record”. Step to the day and tap an entry to change or remove it, or tap “New entry”.',
      },
      {
        heading: 'Sending it home',
        text: '“Send today home” steps through today’s families, each with their own children’s day, and the night before if they stayed. You can stop and come back.',
      },
    ],
  },
  {
    id: 'guide-observing',
    icon: 'eye',
    title: 'Observations, evaluations and reflections',
    summary: 'Noticing, and making sense of it',
    sections: [
      {
        heading: 'Observations',
        text: 'Tap the eye beside a child on Home. As you write, Fairywren offers the interests, goals and outcomes that it recognises, and adds only those you tap. An observation holds 5,000 characters and ten photos. “Finish later” keeps a draft, even of a photo alone.',
      },
      {
        heading: 'Several children',
        text: 'Save it for one child, then tap “Also record for…”. Each gets a copy, with outcomes from their own framework. A plan or story made from it is then for them all.',
      },
      {
        heading: 'Evaluations',
        text: 'Tap “Evaluate this learning” on an observation, or start one from the child’s page. Choose a period, link observations from within it, and say what you see growing. Your “Next steps” then wait in Planning until you act on them.',
      },
      {
        heading: 'Reflections',
        text: '“Reflections” on Home is for your own thinking, and belongs to no child’s file. The questions under “Go deeper” help turn a diary note into critical reflection.',
      },
    ],
  },
  {
    id: 'guide-tags',
    icon: 'pricetags',
    title: 'Tags, references and search',
    summary: 'Outcomes, and finding things again',
    sections: [
      {
        heading: 'Built-in tags',
        text: '“Add tags” offers the outcomes of the EYLF and of My Time, Our Place, and the elements of the National Quality Standard. They can’t be changed. “References” on Home explains each.',
      },
      {
        heading: 'Your own',
        text: 'Under “Tags” on Home, tap “New framework” for another country, state or service, and add its tags. They work wherever the built-in ones do. Deleting one takes it off your records and leaves their words alone.',
      },
      {
        heading: 'Search',
        text: 'The magnifying glass on Home looks through everything you have written, by its words, a child’s name or a tag.',
      },
    ],
  },
];
