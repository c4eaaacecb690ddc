import { useMemo } from 'react';

import { isWritten, promptFor } from './roles';
import type { Desk } from './useDesk';
import { isEmpty } from '../../../domain/creations/blocks';
import { upserted } from '../../../domain/lists';
import type { Page } from '../../../pages/page';
import { usePages } from '../usePages';

export type Previewed = {
  pages: Page[];
  isWriting: boolean;
  /** The open part is empty, and its prompt stands in to show where her words will go. */
  isPrompting: boolean;
};

/** What the preview shows. It is laid out with the keystroke: deferring it costs more than the layout does. */
export function usePreviewed({ creation, focus }: Desk): Previewed {
  const writing = creation.blocks.find((block) => block.id === focus?.part && isWritten(block));
  const blank = writing && isEmpty(writing) && writing.role !== 'family' ? writing : undefined;
  const prompted = useMemo(
    () =>
      blank && {
        ...creation,
        blocks: upserted(creation.blocks, { ...blank, text: promptFor(blank, creation) }),
      },
    [creation, blank],
  );
  return {
    pages: usePages(prompted ?? creation),
    isWriting: writing !== undefined,
    isPrompting: blank !== undefined,
  };
}
