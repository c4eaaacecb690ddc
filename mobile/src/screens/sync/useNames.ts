import { COLLECTION_NAMES, type CollectionName } from '@fairywren/common';
import upperFirst from 'lodash/upperFirst';

import { EXPERIENCES } from '../../content/experiences';
import { COLLECTIONS, type Filed } from '../../domain/collections';
import type { Entry } from '../../domain/stored';
import { summarise } from '../../domain/summary';
import { tagText } from '../../domain/tags';
import { excerpt } from '../../domain/text';
import { useRecord } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import { selectChildren, selectProfile } from '../../store/people';
import { selectAll, selectRecord } from '../../store/selectors';
import type { RootState } from '../../store/state';
import { selectFrameworks, selectTagsById } from '../../store/tags';

function nameIn(state: RootState, id: string): string | undefined {
  const among = <T extends { id: string }>(items: readonly T[]): T | undefined =>
    items.find((item) => item.id === id);
  const tag = selectTagsById(state)[id];
  if (tag) return tagText(tag);
  for (const collection of COLLECTION_NAMES) {
    const record = selectRecord(state, collection, id);
    if (record) return excerpt(summarise({ collection, record } as Filed).title, 80);
  }
  return (
    among(selectChildren(state).flatMap((child) => [...child.interests, ...child.goals]))?.label ??
    among([...selectProfile(state).slots, ...selectFrameworks(state)])?.name ??
    among(EXPERIENCES)?.title ??
    among(selectAll(state, 'weeks').flatMap((week) => week.suggestions))?.text
  );
}

/** Gives a function that names whatever a record can link to. */
export function useNameOf(): (id: string) => string | undefined {
  const { store } = useSession();
  return (id) => nameIn(store.getState(), id);
}

/** "Mia’s daily record", or "Reflection". */
export function useKind(collection: CollectionName, entry: Entry): string {
  const child = useRecord('children', 'childId' in entry ? entry.childId : undefined);
  const { noun } = COLLECTIONS[collection];
  return child ? `${child.firstName}’s ${noun}` : upperFirst(noun);
}
