import { useEffect, useMemo, useState } from 'react';

import { inSlices } from '../../hooks/inSlices';
import { useRecordsState } from '../../hooks/useRecords';
import { indexingSteps, search, type Hit } from '../../store/search';
import { newestFirst } from '../../store/selectors';

/** The records that match, latest first. The latest months can be searched while older ones are being indexed. */
export function useSearch(words: readonly string[]): { hits: Hit[]; complete: boolean } {
  const state = useRecordsState();
  const [{ index, complete }, setIndexed] = useState({ index: [] as Hit[], complete: false });

  useEffect(() => {
    let isFirst = true;
    return inSlices(indexingSteps(state.records), (months, done) => {
      if (isFirst || done)
        setIndexed({ index: newestFirst(months.flat(), ({ date }) => date), complete: done });
      isFirst = false;
    });
  }, [state]);

  const hits = useMemo(() => (words.length === 0 ? [] : search(state, index, words)), [state, index, words]);
  return { hits, complete };
}
