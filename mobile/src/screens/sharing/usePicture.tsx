import { useRef, useState, type ReactNode } from 'react';
import type { View } from 'react-native';

import { Paper } from './Paper';
import { Notice } from '../../components/Notice';
import { useServices, useSession } from '../../hooks/useSession';
import { assetsOf, type Page } from '../../pages/page';
import type { OutFile } from '../../services/outputs';

/** A message takes one picture, and iOS can return a blank capture of a very tall view. */
const MOST_PAGES = 3;

type Picture = {
  /** It must be on screen, since a phone makes the image from it. */
  preview: ReactNode;
  /** False until every photo is drawn. */
  ready: boolean;
  capture: (name: string) => Promise<OutFile>;
};

/** Shows pages, and turns the first few into one JPEG. */
export function usePicture(all: Page[]): Picture {
  const [pages, rest] = [all.slice(0, MOST_PAGES), all.slice(MOST_PAGES)];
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
      <>
        {rest.length > 0 && (
          <Notice
            text={`A message or an image holds only the first ${MOST_PAGES} of these ${all.length} pages. An e-mail or a PDF has them all.`}
          />
        )}
        <Paper key={contents} ref={view} pages={pages} label="Preview" onDrawn={onDrawn} />
        {rest.length > 0 && <Paper pages={rest} label="Further pages" />}
      </>
    ),
    ready: pages.length > 0 && pages.every((_, index) => drawn.indexes.includes(index)),
    capture: (name) => outputs.image({ name, pages, photoFiles }, view),
  };
}
