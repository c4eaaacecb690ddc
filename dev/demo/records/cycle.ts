import compact from 'lodash/compact';

import { childId, dayOf, demoId, focusId } from './ids';
import { OBSERVATIONS, type ObservationKey, type Sighting } from './observations';
import { photoId } from './photos';
import { PLANS, type Intention } from './plans';
import { EXPERIENCES } from '../../../mobile/src/content/experiences';
import { weekdayOf, type Day } from '../../../mobile/src/domain/dates';
import type { Calendar } from '../../../mobile/src/domain/planning/calendar';
import { startPlan } from '../../../mobile/src/domain/planning/startPlan';
import type { Child } from '../../../mobile/src/domain/records/child';
import type { Observation } from '../../../mobile/src/domain/records/observation';
import type { Plan, Reason } from '../../../mobile/src/domain/records/plan';
import { DEFAULT_PROFILE } from '../../../mobile/src/domain/records/profile';

export function observationId(key: ObservationKey, today: Day): string {
  return demoId(`saw-${key}`, OBSERVATIONS[key].when, today);
}

export function demoObservations(today: Day): Observation[] {
  return Object.entries<Sighting>(OBSERVATIONS)
    .map(([key, { child, when, pictures = [], shows, during, draft, ...words }]): Observation => ({
      ...words,
      id: observationId(key as ObservationKey, today),
      childId: childId(child),
      date: dayOf(when, today),
      photoIds: pictures.map((name) => photoId(name, today)),
      status: draft ? 'draft' : 'final',
      planId: during && demoId(during, when, today),
      focusIds: shows ? [focusId(child, shows)] : [],
    }))
    .filter(({ date }) => date < today);
}

function reasonsFor(
  { for: [child], observation, interest, goal, suggestion }: Intention,
  today: Day,
): Reason[] {
  if (!child) return [];
  return compact<Reason>([
    observation && { kind: 'observation', sourceId: observationId(observation, today) },
    interest ? { kind: 'interest', sourceId: focusId(child, interest) } : null,
    goal ? { kind: 'goal', sourceId: focusId(child, goal) } : null,
    suggestion ? { kind: 'suggestion', sourceId: focusId(child, suggestion) } : null,
  ]).map((reason) => ({ ...reason, childId: childId(child) }));
}

export function demoPlans(today: Day, children: Child[]): Plan[] {
  const calendar: Calendar = {
    ...DEFAULT_PROFILE,
    today,
    openFrom: today,
    slots: DEFAULT_PROFILE.slots.map((slot) => ({ ...slot, purpose: slot.id })),
    children,
    presentOn: (day) => children.filter(({ usualDays }) => usualDays.includes(weekdayOf(day))),
    experienceOf: (id) => EXPERIENCES.find((experience) => experience.id === id),
  };
  return PLANS.map((intention) => {
    const { experience, when, followUp = '', notes, missed, spontaneous } = intention;
    const date = dayOf(when, today);
    const happened = date < today && !missed;
    const newId = demoId(experience, when, today);
    const childIds = intention.for.map(childId);
    return {
      ...startPlan(
        { newId, date, childIds, spontaneous, experience: calendar.experienceOf(experience) },
        calendar,
      ),
      reasons: reasonsFor(intention, today),
      ...(happened && {
        status: followUp ? 'evaluated' : 'done',
        followUp,
        participants: intention.for.map((key) => ({ childId: childId(key), note: notes?.[key] ?? '' })),
      }),
    };
  });
}
