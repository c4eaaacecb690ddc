import { useMemo, type ReactNode } from 'react';

import { jobFor } from './jobFor';
import { ShareView } from './ShareView';
import { Gone } from '../../components/Gone';
import type { Filed } from '../../domain/collections';
import { blankWeek } from '../../domain/records/week';
import { useRecordsState } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { selectRecord } from '../../store/selectors';

export function ShareScreen({ route }: ScreenProps<'Share'>): ReactNode {
  const { collection, id } = route.params;
  const state = useRecordsState();
  const job = useMemo(() => {
    // A week has a program before it has a record.
    const record = collection === 'weeks' ? blankWeek(id) : selectRecord(state, collection, id);
    return record && jobFor(state, { collection, record } as Filed);
  }, [state, collection, id]);
  return job ? <ShareView job={job} /> : <Gone collection={collection} />;
}
