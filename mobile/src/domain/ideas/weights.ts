/** What suggestions weigh. docs/planning.md explains them. */
export const WEIGHTS = {
  lead: { observation: 5, evaluation: 4, suggestion: 4, interest: 4, goal: 3.5 },
  /** Each further lead of the same child counts this much of the one before. */
  furtherLead: 0.3,
  /** What is left of a lead each time it has been used higher up a list. */
  listedLead: 0.6,
  overlooked: 1.5,
  quietOutcome: 0.6,
  wholeGroup: 3,
  /** For the share of an experience's ages that are here, so a baby alone gets what was written for babies. */
  ownAges: 1,
  favourite: 0.8,
  noPreparation: 0.2,
  /** An experience for a need that no child here has. */
  unneeded: -0.8,
  /** For each experience on the same topic higher up a list, or already in the week. */
  sameTopic: -0.7,
  inSeason: 0.6,
  outOfSeason: -4,
  justPlanned: -8,
  substitute: -1,
  smallParts: -1.5,
  ownSlot: 2,
  slotTopic: 6,
  /** While a week is filled: a child with nothing yet, and what is left of a lead each time it is used. */
  unserved: 20,
  unheard: 2,
  usedLead: 0.3,
  /** Added to `unheard`, divided by the days a child comes, so that a full-timer does not take a part-timer's day. */
  fewDays: 6,
  /** A second messy experience in a day, or a second on one topic. */
  sameDay: -2,
} as const;

export const DAYS = {
  /** A lead loses half of the weight it can lose in this time. */
  halfLife: 14,
  /** Older things drop out of Follow up and suggestions. */
  recent: 56,
  year: 366,
  /** An experience is fresh again after this. */
  variety: 28,
  /** Days attended, not calendar days. */
  overlooked: 5,
} as const;
