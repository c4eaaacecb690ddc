import { tagsFrom } from './tagRows';

/** Descriptions are the official titles of EYLF V2.0 (AGDE, 2022, CC BY 4.0). The short labels are ours. */
export const EYLF_TAGS = tagsFrom('eylf', [
  ['1', 'Identity', 'Children have a strong sense of identity'],
  ['1.1', 'Feeling safe and supported', 'Children feel safe, secure and supported'],
  [
    '1.2',
    'Independence and resilience',
    'Children develop their emerging autonomy, inter-dependence, resilience and agency',
  ],
  [
    '1.3',
    'Confidence in who I am',
    'Children develop knowledgeable, confident self-identities and a positive sense of self-worth',
  ],
  [
    '1.4',
    'Care and empathy',
    'Children learn to interact in relation to others with care, empathy and respect',
  ],
  ['2', 'Community', 'Children are connected with and contribute to their world'],
  [
    '2.1',
    'Belonging and contributing',
    'Children develop a sense of connectedness to groups and communities and an understanding of their reciprocal rights and responsibilities as active and informed citizens',
  ],
  ['2.2', 'Respecting difference', 'Children respond to diversity with respect'],
  ['2.3', 'Fairness', 'Children become aware of fairness'],
  [
    '2.4',
    'Caring for the environment',
    'Children become socially responsible and show respect for the environment',
  ],
  ['3', 'Wellbeing', 'Children have a strong sense of wellbeing'],
  ['3.1', 'Emotional wellbeing', 'Children become strong in their social, emotional and mental wellbeing'],
  ['3.2', 'Physical skills', 'Children become strong in their physical learning and wellbeing'],
  [
    '3.3',
    'Health and personal safety',
    'Children are aware of and develop strategies to support their own mental and physical health and personal safety',
  ],
  ['4', 'Learning', 'Children are confident and involved learners'],
  [
    '4.1',
    'Curiosity and persistence',
    'Children develop a growth mindset and learning dispositions such as curiosity, cooperation, confidence, creativity, commitment, enthusiasm, persistence, imagination and reflexivity',
  ],
  [
    '4.2',
    'Problem solving and inquiry',
    'Children develop a range of learning and thinking skills and processes such as problem solving, inquiry, experimentation, hypothesising, researching and investigating',
  ],
  [
    '4.3',
    'Using learning in new ways',
    'Children transfer and adapt what they have learned from one context to another',
  ],
  [
    '4.4',
    'Learning with people and materials',
    'Children resource their own learning through connecting with people, place, technologies and natural and processed materials',
  ],
  ['5', 'Communication', 'Children are effective communicators'],
  [
    '5.1',
    'Talking and listening',
    'Children interact verbally and non-verbally with others for a range of purposes',
  ],
  [
    '5.2',
    'Enjoying books and texts',
    'Children engage with a range of texts and gain meaning from these texts',
  ],
  ['5.3', 'Expressing ideas', 'Children express ideas and make meaning using a range of media'],
  ['5.4', 'Symbols and patterns', 'Children begin to understand how symbols and pattern systems work'],
  [
    '5.5',
    'Using digital technology',
    'Children use digital technologies and media to access information, investigate ideas and represent their thinking',
  ],
]);
