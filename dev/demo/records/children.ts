import { subMonths } from 'date-fns/subMonths';
import capitalize from 'lodash/capitalize';

import { childId, dayOf, focusId } from './ids';
import { photoId } from './photos';
import { fromDay, shiftDay, toDay, type Day } from '../../../mobile/src/domain/dates';
import type { Child, Contact, Focus } from '../../../mobile/src/domain/records/child';
import type { ChildKey } from '../pictureList';

type Focuses = Record<
  string,
  [label: string, source: Focus['source'], weeksAgo: number, restingWeeks?: number]
>;

type Enrolment = Pick<Child, 'usualDays'> &
  Partial<Pick<Child, 'needs' | 'allergens'>> & {
    family: keyof typeof FAMILIES;
    months: number;
    monthsAtSchool?: number;
    /** Absent when the family has not been asked. */
    social?: boolean;
    interests: Focuses;
    goals: Focuses;
  };

function contact(name: string, relation: string, phone: string): Contact {
  const handle = name.toLowerCase().replace(' ', '.');
  return { id: `demo-${handle}`, name, relation, email: `${handle}@example.com`, phone, doNotSend: false };
}

/** The phone numbers are among those that Australia sets aside for fiction. */
const FAMILIES = {
  Tran: [contact('Linh Tran', 'Mum', '0491 570 006'), contact('David Tran', 'Dad', '0491 570 156')],
  Murray: [contact('Kate Murray', 'Mum', '0491 570 157')],
  Rao: [contact('Priya Rao', 'Mum', '0491 570 158'), contact('Vikram Rao', 'Dad', '0491 570 159')],
  Green: [contact('Sam Green', 'Dad', '0491 570 110'), contact('Joy Green', 'Grandmother', '0491 570 313')],
  Hale: [
    contact('Erin Hale', 'Mum', '0491 570 737'),
    { ...contact('Craig Hale', 'Dad', '0491 571 266'), doNotSend: true },
  ],
};

export const ENROLMENTS: Record<ChildKey, Enrolment> = {
  noah: {
    family: 'Tran',
    months: 10,
    usualDays: [1, 2, 3],
    needs: 'Two sleeps a day, at about 9:30 and 1:30. Mouths everything, so small parts stay up high.',
    interests: { sounds: ['Drumming and music', 'observed', 1], peekaboo: ['Peekaboo', 'family', 4] },
    goals: { settling: ['Settling at drop-off', 'family', 6] },
  },
  isla: {
    family: 'Murray',
    months: 28,
    usualDays: [1, 2, 3, 4, 5],
    social: true,
    needs: 'Egg allergy. Her action plan and medication are in the red bag by the fridge.',
    allergens: ['egg'],
    interests: {
      water: ['Water play', 'observed', 3],
      painting: ['Painting', 'observed', 5],
      farm: ['Farm animals', 'family', 14, 5],
    },
    goals: { pouring: ['Pouring her own drink', 'family', 4] },
  },
  arjun: {
    family: 'Rao',
    months: 41,
    usualDays: [2, 3, 4],
    social: false,
    interests: { snails: ['Snails', 'observed', 3], diggers: ['Diggers', 'child', 1] },
    goals: { turns: ['Taking turns', 'observed', 5] },
  },
  mia: {
    family: 'Green',
    months: 56,
    usualDays: [1, 2, 4, 5],
    social: true,
    interests: { towers: ['Building towers', 'observed', 4], stories: ['Telling stories', 'observed', 1] },
    goals: { school: ['Getting ready for school', 'family', 6] },
  },
  jack: {
    family: 'Murray',
    months: 87,
    monthsAtSchool: 23,
    usualDays: [1, 2, 3, 4, 5],
    social: true,
    interests: { football: ['Football', 'child', 5] },
    goals: { feelings: ['Managing big feelings when he loses', 'observed', 3] },
  },
  ruby: {
    family: 'Hale',
    months: 113,
    monthsAtSchool: 47,
    usualDays: [2, 4],
    social: true,
    interests: { birds: ['Birds', 'observed', 2], comics: ['Drawing comics', 'child', 4] },
    goals: {},
  },
  max: {
    family: 'Hale',
    months: 74,
    monthsAtSchool: 11,
    usualDays: [2, 4],
    social: true,
    needs: 'Sleeps with the hall light on when he stays overnight.',
    interests: { dinosaurs: ['Dinosaurs', 'child', 4] },
    goals: { talking: ['Talking in a group', 'family', 5] },
  },
};

export const CHILD_KEYS = Object.keys(ENROLMENTS) as ChildKey[];

export function demoChildren(today: Day): Child[] {
  const monthsAgo = (months: number): Day =>
    shiftDay(toDay(subMonths(fromDay(today), months)), -3 - (months % 17));
  const weeksAgo = (weeks: number): Day => dayOf([weeks, 1], today);
  const asked = weeksAgo(8);

  return CHILD_KEYS.map((key) => {
    const { family, months, monthsAtSchool, social, interests, goals, ...rest } = ENROLMENTS[key];
    const dated = (focuses: Focuses): Focus[] =>
      Object.entries(focuses).map(([name, [label, source, since, resting]]) => ({
        id: focusId(key, name),
        label,
        source,
        since: weeksAgo(since),
        restingSince: resting ? weeksAgo(resting) : undefined,
      }));
    return {
      id: childId(key),
      firstName: capitalize(key),
      lastName: family,
      dob: monthsAgo(months),
      photoId: photoId(key, today),
      interests: dated(interests),
      goals: dated(goals),
      needs: '',
      allergens: [],
      contacts: FAMILIES[family],
      householdId: `demo-${family.toLowerCase()}`,
      schoolFrom: monthsAtSchool ? monthsAgo(monthsAtSchool) : undefined,
      consents: {
        display: { given: true, on: asked },
        social: social === undefined ? undefined : { given: social, on: asked },
      },
      active: true,
      ...rest,
    };
  });
}
