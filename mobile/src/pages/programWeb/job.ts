import type { ProgramWeb } from '../../domain/records/programWeb';
import type { ShareJob } from '../job';
import { documentsOf } from '../records/jobs';

export function programWebJob(web: ProgramWeb): ShareJob {
  return {
    title: 'Program web',
    date: web.date,
    audiences: ['wall', 'family', 'educator', 'social'],
    records: [{ collection: 'programWebs', record: web }],
    layOut: documentsOf('programWebs', ({ record }) => ({
      label: 'Program web',
      title: record.theme,
      parts: [{ kind: 'list', items: record.nodes.map(({ label }) => label) }],
    })),
  };
}
