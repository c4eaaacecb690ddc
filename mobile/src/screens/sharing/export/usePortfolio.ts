import { useEffect, useMemo, useState } from 'react';

import type { Range } from './RangeField';
import type { Known } from '../../../domain/privacy/cleared';
import { audienceOf } from '../../../domain/privacy/families';
import { useAppSelector, useRecordsState } from '../../../hooks/useRecords';
import { bundlePortfolio, type Portfolio } from '../../../pages/portfolio';
import type { PortfolioRecord } from '../../../store/exports';
import { selectFamilies, selectPageContext } from '../../../store/sharing';
import { jobFor } from '../jobFor';

type Progress = {
  /** The latest to have been through the privacy gate. */
  portfolio?: Portfolio;
  /** A newer one is on its way, so that one must not leave. */
  preparing: boolean;
};

export function usePortfolio(
  childId: string | undefined,
  { from, to }: Range,
  records: PortfolioRecord[],
  known: Known,
): Progress {
  const state = useRecordsState();
  const context = useAppSelector(selectPageContext);
  const inputs = useMemo(() => {
    const family = selectFamilies(state).find(({ children }) => children.some(({ id }) => id === childId));
    const child = family?.children.find(({ id }) => id === childId);
    if (!family || !child || records.length === 0) return undefined;
    const jobs = records.flatMap((filed) => {
      const job = jobFor(state, filed);
      return job ? { ...job, date: filed.date } : [];
    });
    return [{ child, from, to, jobs, audience: audienceOf(family) }, known, context] as const;
  }, [state, childId, from, to, records, known, context]);

  const [made, setMade] = useState<{ inputs: typeof inputs; portfolio: Portfolio }>();
  useEffect(() => {
    if (!inputs) return undefined;
    const work = new AbortController();
    void bundlePortfolio(...inputs, work.signal).then(
      (portfolio) => portfolio && setMade({ inputs, portfolio }),
    );
    return () => work.abort();
  }, [inputs]);
  return inputs ? { portfolio: made?.portfolio, preparing: made?.inputs !== inputs } : { preparing: false };
}
