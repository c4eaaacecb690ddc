import { useRef, useState, type ReactNode } from 'react';
import type { View } from 'react-native';

import { Paper } from './Paper';
import { useServices, useSession } from '../../hooks/useSession';
import { assetsOf, type Page } from '../../pages/page';
import type { OutFile } from '../../services/outputs';

type Picture = {
  /** It must be on screen, since a phone makes the image from it. */
  preview: ReactNode;
  /** False until every photo is drawn. */
  ready: boolean;
  capture: (name: string) => Promise<OutFile>;
};

/** Shows pages, and turns what is shown into one JPEG. */
export function usePicture(pages: Page[]): Picture {
  const { outputs } = useServices();
  const { photoFiles } = useSession();
  const view = useRef<View>(null);
  const contents = JSON.stringify(pages.map((page) => assetsOf([page]).photoIds));
  const [drawn, setDrawn] = useState({ contents, indexes: [] as number[] });
  if (drawn.contents !== contents) setDrawn({ contents, indexes: [] });

  const onDrawn = (index: number): void =>
    setDrawn((last) => ({ ...last, indexes: [...last.indexes, index] }));
  return {
    preview: pages.length > 0 && (
      <Paper key={contents} ref={view} pages={pages} label="Preview" onDrawn={onDrawn} />
    ),
    ready: pages.length > 0 && pages.every((_, index) => drawn.indexes.includes(index)),
    capture: (name) => outputs.image({ name, pages, photoFiles }, view),
  };
}
