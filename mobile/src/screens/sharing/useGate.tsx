import compact from 'lodash/compact';
import differenceBy from 'lodash/differenceBy';
import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';

import { MarkPhotoSheet } from './MarkPhotoSheet';
import type { Filed } from '../../domain/collections';
import { keyOf, withoutPhotos, type Audience, type Known, type Question } from '../../domain/privacy/cleared';
import { summarise } from '../../domain/summary';
import { useAppSelector } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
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
  /** Asks who is in a photo, in `sheet`, which the screen renders. */
  mark: (photoId: string) => void;
  sheet: ReactNode;
};

/** Those of the records' photos and portraits that were added on another device and have not come across. */
function useAbsentPhotoIds(records: Filed[], { children }: Known): string[] {
  const { photoFiles } = useSession();
  const [absentIds, setAbsentIds] = useState<string[]>([]);
  const portraitOf = (childId: string): string | undefined =>
    children.find(({ id }) => id === childId)?.photoId;
  const wanted = records
    .map(summarise)
    .flatMap(({ photoIds, childIds }) => [...photoIds, ...childIds.map(portraitOf)])
    .join();
  useEffect(() => {
    const ids = compact(wanted.split(','));
    void Promise.all(ids.map((id) => photoFiles.uri(id, 'full').catch(() => null))).then((uris) => {
      if (uris.includes(null)) setAbsentIds(ids.filter((_, index) => !uris[index]));
    });
  }, [wanted, photoFiles]);
  return absentIds;
}

/** The privacy gate, with what she has decided while this screen has been open. */
export function useGate(shown: Filed[] = []): Gate {
  const stored = useAppSelector(selectKnown);
  const context = useAppSelector(selectPageContext);
  const [decisions, setDecisions] = useState<Known['decisions']>({});
  const [skipped, setSkipped] = useState<Question[]>([]);
  const [markingId, mark] = useState<string>();
  const absentIds = useAbsentPhotoIds(shown, stored);
  const known = useMemo(
    () => withoutPhotos({ ...stored, decisions }, absentIds),
    [stored, decisions, absentIds],
  );
  return {
    known,
    copyOf: useCallback((job, audience) => copyFor(job, audience, known, context), [known, context]),
    decide: (passage, decision) => setDecisions({ ...decisions, [passage]: decision }),
    skip: (questions) => setSkipped([...skipped, ...questions]),
    unskip: () => setSkipped([]),
    waitsOn: (questions) => differenceBy(questions, skipped, keyOf).length > 0,
    mark,
    sheet: markingId ? <MarkPhotoSheet photoId={markingId} onClose={() => mark(undefined)} /> : null,
  };
}
