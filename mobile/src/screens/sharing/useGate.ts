import differenceBy from 'lodash/differenceBy';
import { useCallback, useMemo, useState } from 'react';

import { keyOf, type Audience, type Known, type Question } from '../../domain/privacy/cleared';
import { useAppSelector } from '../../hooks/useRecords';
import { copyFor, type Copy } from '../../pages/copy';
import type { ShareJob } from '../../pages/job';
import { selectKnown, selectPageContext } from '../../store/sharing';

export type Gate = {
  known: Known;
  copyOf: (job: ShareJob, audience: Audience) => Copy;
  decide: (passage: string, decision: 'keep' | 'remove') => void;
  /** Accepts the safer answer to these questions, this once. */
  skip: (questions: Question[]) => void;
  unskip: () => void;
  /** Whether any of the questions must be answered or skipped before anything leaves. */
  waitsOn: (questions: Question[]) => boolean;
};

/** The privacy gate, with what she has decided while this screen has been open. */
export function useGate(): Gate {
  const stored = useAppSelector(selectKnown);
  const context = useAppSelector(selectPageContext);
  const [decisions, setDecisions] = useState<Known['decisions']>({});
  const [skipped, setSkipped] = useState<Question[]>([]);
  const known = useMemo(() => ({ ...stored, decisions }), [stored, decisions]);
  return {
    known,
    copyOf: useCallback((job, audience) => copyFor(job, audience, known, context), [known, context]),
    decide: (passage, decision) => setDecisions({ ...decisions, [passage]: decision }),
    skip: (questions) => setSkipped([...skipped, ...questions]),
    unskip: () => setSkipped([]),
    waitsOn: (questions) => differenceBy(questions, skipped, keyOf).length > 0,
  };
}
