import { tagsFrom } from './tagRows';

/** Descriptions are the official titles of MTOP V2.0 (AGDE, 2022). The short labels are ours. */
export const MTOP_TAGS = tagsFrom('mtop', [
  ['1', 'Identity', 'Children and young people have a strong sense of identity'],
  ['1.1', 'Feeling safe and supported', 'Children and young people feel safe, secure and supported'],
  [
    '1.2',
    'Independence and resilience',
    'Children and young people develop their autonomy, interdependence, resilience and sense of agency',
  ],
  [
    '1.3',
    'Confidence in who I am',
    'Children and young people develop knowledgeable, confident self-identities and a positive sense of self-worth',
  ],
  [
    '1.4',
    'Care and empathy',
    'Children and young people learn to interact in relation to others with care, empathy and respect',
  ],
  ['2', 'Community', 'Children and young people are connected with and contribute to their world'],
  [
    '2.1',
    'Belonging and contributing',
    'Children and young people develop a sense of belonging to groups and communities and an understanding of their reciprocal rights and responsibilities necessary as active and informed citizens',
  ],
  ['2.2', 'Respecting difference', 'Children and young people respond to diversity with respect'],
  ['2.3', 'Fairness', 'Children and young people become aware of fairness'],
  [
    '2.4',
    'Caring for the environment',
    'Children and young people become socially responsible and show respect for the environment',
  ],
  ['3', 'Wellbeing', 'Children and young people have a strong sense of wellbeing'],
  [
    '3.1',
    'Emotional wellbeing',
    'Children and young people become strong in their social, emotional and mental wellbeing',
  ],
  [
    '3.2',
    'Physical skills',
    'Children and young people become strong in their physical learning and wellbeing',
  ],
  [
    '3.3',
    'Health and personal safety',
    'Children and young people are aware of and develop strategies to support their own mental and physical health, and personal safety',
  ],
  ['4', 'Learning', 'Children and young people are confident and involved learners'],
  [
    '4.1',
    'Curiosity and persistence',
    'Children and young people develop a growth mindset and learning dispositions such as curiosity, cooperation, confidence, creativity, commitment, enthusiasm, persistence, imagination and reflexivity',
  ],
  [
    '4.2',
    'Problem solving and inquiry',
    'Children and young people develop a range of learning and thinking skills and processes such as problem solving, inquiry, experimentation, hypothesising, researching and investigating',
  ],
  [
    '4.3',
    'Using learning in new ways',
    'Children and young people transfer and adapt what they have learned from one context to another',
  ],
  [
    '4.4',
    'Learning with people and materials',
    'Children and young people resource their own learning through connecting with people, place, technologies and natural and processed materials',
  ],
  ['5', 'Communication', 'Children and young people are effective communicators'],
  [
    '5.1',
    'Talking and listening',
    'Children and young people interact verbally and non-verbally with others for a range of purposes',
  ],
  [
    '5.2',
    'Reading images and texts',
    'Children and young people engage with and gain meaning from a range of visual images and texts',
  ],
  [
    '5.3',
    'Creating and sharing ideas',
    'Children and young people collaborate with others, express ideas and make meaning using a range of digital technologies and media and communication technologies',
  ],
]);
