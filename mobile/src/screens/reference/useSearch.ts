import { useEffect, useMemo, useState } from 'react';

import { useRecordsState } from '../../hooks/useRecords';
import { indexingSteps, search, type Hit } from '../../store/search';
import type { RootState } from '../../store/state';

const SLICE_MS = 20;

/** The records that match, or undefined while the index is first built, a slice at a time. */
export function useSearch(words: readonly string[]): Hit[] | undefined {
  const state = useRecordsState();
  const [indexed, setIndexed] = useState<RootState>();

  useEffect(() => {
    const steps = indexingSteps(state);
    let timer = setTimeout(function work() {
      const until = performance.now() + SLICE_MS;
      while (steps.length > 0 && performance.now() < until) steps.shift()?.();
      if (steps.length > 0) timer = setTimeout(work);
      else setIndexed(state);
    });
    return () => clearTimeout(timer);
  }, [state]);

  return useMemo(() => (words.length === 0 ? [] : indexed && search(indexed, words)), [indexed, words]);
}
