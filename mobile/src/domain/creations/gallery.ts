import memoize from 'lodash/memoize';

import { fullName } from '../children';
import type { Child } from '../records/child';
import type { Creation, CreationKind } from '../records/creation';
import { summarise } from '../summary';
import { fold } from '../text';

export type GalleryFilter = { query: string; drafts: boolean; kind?: CreationKind; childId?: string };

export const NO_FILTER: GalleryFilter = { query: '', drafts: false };

const wordsIn = memoize(({ title, blocks, recipients }: Creation): string =>
  fold(
    [
      title,
      ...blocks.flatMap(({ text, photos }) => [text, ...photos.map(({ caption }) => caption)]),
      ...recipients.map(({ awardLine }) => awardLine),
    ].join(' '),
  ),
);
wordsIn.cache = new WeakMap();

function childIdsIn(record: Creation): string[] {
  return summarise({ collection: 'creations', record }).childIds;
}

/** Each word of the query must be in the creation's words, or in the name of a child who is in it. */
export function filterCreations<T extends Creation>(
  creations: readonly T[],
  { query, drafts, kind, childId }: GalleryFilter,
  children: readonly Child[],
): T[] {
  const terms = (fold(query).match(/\S+/g) ?? []).map((word) => ({
    word,
    named: children.filter((child) => fold(fullName(child)).includes(word)),
  }));
  return creations.filter(
    (creation) =>
      (!drafts || creation.status === 'draft') &&
      (!kind || creation.kind === kind) &&
      (!childId || childIdsIn(creation).includes(childId)) &&
      terms.every(
        ({ word, named }) =>
          wordsIn(creation).includes(word) || named.some(({ id }) => childIdsIn(creation).includes(id)),
      ),
  );
}
