import { useEffect, useMemo, useState } from 'react';

import { useRecordsState } from '../../hooks/useRecords';
import { indexingSteps, search, type Hit } from '../../store/search';
import { newestFirst } from '../../store/selectors';

const SLICE_MS = 15;

/** The records that match, latest first. The latest months can be searched while older ones are being indexed. */
export function useSearch(words: readonly string[]): { hits: Hit[]; complete: boolean } {
  const state = useRecordsState();
  const [{ index, complete }, setIndexed] = useState({ index: [] as Hit[], complete: false });

  useEffect(() => {
    const steps = indexingSteps(state.records);
    const months: Hit[][] = [];
    let timer = setTimeout(function work() {
      const isFirst = months.length === 0;
      const until = performance.now() + SLICE_MS;
      while (steps.length > 0 && performance.now() < until) months.push(steps.shift()?.() ?? []);
      if (steps.length > 0) timer = setTimeout(work);
      if (isFirst || steps.length === 0) {
        setIndexed({ index: newestFirst(months.flat(), ({ date }) => date), complete: steps.length === 0 });
      }
    });
    return () => clearTimeout(timer);
  }, [state]);

  const hits = useMemo(() => (words.length === 0 ? [] : search(state, index, words)), [state, index, words]);
  return { hits, complete };
}
