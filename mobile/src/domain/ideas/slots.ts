import type { Profile } from '../records/profile';
import { fold } from '../text';
import type { Attendee } from './cautions';
import type { Reader } from './reader';
import { subjectOf } from './subject';

const AFTER_SCHOOL = 'after-school';

const PURPOSES = Object.entries({
  [AFTER_SCHOOL]: /(after|before)[ -]?school|school[ -]?(age|kid|child)|schoolies|oshc|big kids/,
  outside: /outside|outdoor|yard|garden|park/,
  inside: /inside|indoor|table/,
  together: /together|group|circle|\bmat\b/,
});

/** One of her slots, and what belongs in it. */
export type Slot = {
  id: string;
  /** The library's slot that it stands for, if any. */
  purpose?: string;
  /** What a name such as "Art and craft" asks for. */
  topicIds: string[];
};

/** A slot is read from its name first, since she can rename any of them and add her own. */
export function slotsOf(profile: Pick<Profile, 'slots'>, read: Reader): Slot[] {
  return profile.slots.map(({ id, name }) => {
    const named = PURPOSES.find(([, words]) => words.test(fold(name)));
    const topicIds = named ? [] : subjectOf(name, read).topicIds;
    const original = topicIds.length > 0 ? undefined : PURPOSES.find(([purpose]) => purpose === id);
    return { id, purpose: (named ?? original)?.[0], topicIds };
  });
}

export function isAfterSchool(purpose: string | undefined): boolean {
  return purpose === AFTER_SCHOOL;
}

/** Who a part of the day is for. School children join the rest at weekends, or if they have no slot. */
export function invitedTo(
  purpose: string | undefined,
  attendees: Attendee[],
  schoolChildrenJoinIn: boolean,
): Attendee[] {
  if (isAfterSchool(purpose)) return attendees.filter(({ band }) => band === 'school');
  return attendees.filter(({ band }) => band !== 'school' || schoolChildrenJoinIn);
}
