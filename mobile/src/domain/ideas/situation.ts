import type { Day } from '../dates';
import type { Listing } from './library';
import type { Slot } from './slots';
import type { Subject } from './subject';
import type { Reason } from '../records/plan';
import type { Tag } from '../records/tag';

/** Something worth responding to: an interest, a goal or an open follow-up. */
export type Lead = { reason: Reason; subject: Subject; weight: number; sentence: string };

/** How strongly a lead draws one experience up the list. An `aside` only branches out from the lead. */
export type Pull = { lead: Lead; strength: number; aside: boolean };

export type Learner = {
  /** Days attended since they were last observed or planned for. */
  daysUnnoticed: number;
  /** The outcomes missing from their recent records. */
  quietOutcomes: Tag[];
};

/** An experience with the leads that it follows, the strongest first. */
export type Candidate = Listing & {
  pulls: Pull[];
  favourite: boolean;
  /** When it is planned for, in days from today. */
  plannedIn: number[];
};

/** Everything that suggestions are made from. */
export type Situation = {
  today: Day;
  candidates: Candidate[];
  learners: Record<string, Learner>;
  slots: Slot[];
};
