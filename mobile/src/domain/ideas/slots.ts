import { weekdayOf, type Day } from '../dates';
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

/** A part of her day, and what belongs in it. */
export type Slot = Profile['slots'][number] & {
  /** The library's slot that it stands for, if any. */
  purpose?: string;
  /** What a name such as "Art and craft" asks for. */
  topicIds?: string[];
};

/** A slot is read from its name first, since she can rename any of them and add her own. */
export function slotsOf(profile: Pick<Profile, 'slots'>, read: Reader): Slot[] {
  return profile.slots.map(({ id, name }) => {
    const named = PURPOSES.find(([, words]) => words.test(fold(name)));
    const topicIds = named ? [] : subjectOf(name, read).topicIds;
    const original = topicIds.length > 0 ? undefined : PURPOSES.find(([purpose]) => purpose === id);
    return { id, name, purpose: (named ?? original)?.[0], topicIds };
  });
}

export function isAfterSchool(purpose: string | undefined): boolean {
  return purpose === AFTER_SCHOOL;
}

/** Whether school children have a part of the day to themselves. Otherwise they join the rest. */
export function isSchoolDay(day: Day, slots: readonly Slot[]): boolean {
  return weekdayOf(day) <= 5 && slots.some(({ purpose }) => isAfterSchool(purpose));
}

/** Who a part of the day is for. It may be nobody, as after school is at a weekend. */
export function invitedTo(
  purpose: string | undefined,
  { attendees, schoolDay }: { attendees: Attendee[]; schoolDay: boolean },
): Attendee[] {
  return attendees.filter(({ band }) => isAfterSchool(purpose) === (schoolDay && band === 'school'));
}
