/** Questions that turn a description of the day into critical reflection. */
export const REFLECTION_PROMPTS = [
  { label: 'Why?', question: 'Why did it happen that way, and what part did I play?' },
  { label: 'Who was left out?', question: 'Who did this work well for, and who was left out?' },
  { label: 'Another view', question: 'How might the children or their families see it?' },
  { label: 'My assumptions', question: 'What did I take for granted?' },
  { label: 'What will change?', question: 'What will I change, and how will I know that it helped?' },
] as const;
