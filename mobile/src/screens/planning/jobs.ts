import { formatDay, today, type Day } from '../../domain/dates';
import type { Plan } from '../../domain/records/plan';
import { blankWeek } from '../../domain/records/week';
import type { ShareJob } from '../../pages/job';
import { documentsOf } from '../../pages/records/jobs';
import { selectRecord } from '../../store/selectors';
import type { RootState } from '../../store/state';

export function planJob(_state: RootState, plan: Plan): ShareJob {
  return {
    title: 'Plan',
    date: plan.plannedDate ?? today(),
    audiences: ['family', 'wall', 'educator', 'social'],
    records: [{ collection: 'plans', record: plan }],
    layOut: documentsOf('plans', ({ record }) => ({
      label: 'Plan',
      title: record.title,
      parts: [{ kind: 'list', heading: 'Experiences', items: record.experiences }],
    })),
  };
}

export function weekJob(state: RootState, monday: Day): ShareJob {
  return {
    title: 'Weekly program',
    date: monday,
    audiences: ['wall', 'family', 'educator', 'social'],
    records: [{ collection: 'weeks', record: selectRecord(state, 'weeks', monday) ?? blankWeek(monday) }],
    layOut: documentsOf('weeks', ({ record }) => ({
      title: `Week of ${formatDay(monday)}`,
      parts: [{ kind: 'paragraph', text: record.focus }],
    })),
  };
}
