import type { ProgramWeb } from '../../domain/records/programWeb';
import type { ShareJob } from '../job';
import { webPage } from './webPage';
import { only } from '../../domain/privacy/cleared';

export function programWebJob(web: ProgramWeb): ShareJob {
  return {
    title: 'Program web',
    date: web.date,
    audiences: ['wall', 'family', 'educator', 'social'],
    records: [{ collection: 'programWebs', record: web }],
    layOut: (cleared, context) => only(cleared, 'programWebs').map(({ record }) => webPage(record, context)),
  };
}
