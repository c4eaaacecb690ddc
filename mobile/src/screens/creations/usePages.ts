import { useMemo } from 'react';

import { clear } from '../../domain/privacy/gate';
import type { Creation } from '../../domain/records/creation';
import { useAppSelector } from '../../hooks/useRecords';
import { layOutCreation } from '../../pages/creations/layOutCreation';
import type { Page } from '../../pages/page';
import { selectKnown, selectPageContext } from '../../store/sharing';

/** A creation's pages as she herself sees them, which is the privacy gate's result for the educator. */
export function usePages(record: Creation, layOut = layOutCreation): Page[] {
  const known = useAppSelector(selectKnown);
  const context = useAppSelector(selectPageContext);
  return useMemo(
    () => layOut(clear({ collection: 'creations', record }, { kind: 'educator' }, known), context),
    [record, layOut, known, context],
  );
}
