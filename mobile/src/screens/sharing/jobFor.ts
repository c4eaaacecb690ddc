import type { Filed } from '../../domain/collections';
import type { ShareJob } from '../../pages/job';
import { programWebJob } from '../../pages/programWeb/job';
import { creationJob, dayJob, evaluationJob, observationJob, reflectionJob } from '../../pages/records/jobs';
import { selectRecord } from '../../store/selectors';
import type { RootState } from '../../store/state';
import { planJob, weekJob } from '../planning/jobs';

/** How a record is shared, if it is of a kind that can be. */
export function jobFor(state: RootState, { collection, record }: Filed): ShareJob | undefined {
  switch (collection) {
    case 'observations':
      return observationJob(record);
    case 'evaluations':
      return evaluationJob(
        record,
        record.observationIds.flatMap((id) => selectRecord(state, 'observations', id) ?? []),
      );
    case 'plans':
      return planJob(state, record);
    case 'weeks':
      return weekJob(state, record.id.slice(0, 10));
    case 'dailyRecords':
      return dayJob(record);
    case 'reflections':
      return reflectionJob(record);
    case 'programWebs':
      return programWebJob(record);
    case 'creations':
      return creationJob(record);
    default:
      return undefined;
  }
}
