import { useDeferredValue, useMemo } from 'react';

import { isWritten, promptFor } from './roles';
import type { Focus } from './spot';
import type { Desk } from './useDesk';
import { isEmpty } from '../../../domain/creations/blocks';
import { upserted } from '../../../domain/lists';
import type { Page } from '../../../pages/page';
import { usePages } from '../usePages';

export type Previewed = {
  pages: Page[];
  focus?: Focus;
  isWriting: boolean;
  /** The open part is empty, and its prompt stands in to show where her words will go. */
  isPrompting: boolean;
};

/** What the preview shows. On a slow phone it may trail a keystroke, but it never holds one up. */
export function usePreviewed(desk: Desk): Previewed {
  const trailing = { creation: useDeferredValue(desk.creation), focus: useDeferredValue(desk.focus) };
  const { creation, focus } = desk.focus?.at === undefined ? desk : trailing;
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
    focus,
    isWriting: writing !== undefined,
    isPrompting: blank !== undefined,
  };
}
