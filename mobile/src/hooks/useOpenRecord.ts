import { useGo } from './useGo';
import { useSession } from './useSession';
import type { Filed, RecordRef } from '../domain/collections';
import type { Destination } from '../navigation/routes';
import { selectRecord } from '../store/selectors';

function destinationOf({ collection, record }: Filed): Destination {
  const { id } = record;
  switch (collection) {
    case 'children':
      return ['Child', { id }];
    case 'observations':
      return ['Observation', { id }];
    case 'evaluations':
      return ['Evaluation', { id }];
    case 'plans':
      return ['Plan', { id }];
    case 'reflections':
      return ['Reflection', { id }];
    case 'programWebs':
      return ['ProgramWeb', { id }];
    case 'creations':
      return ['Creation', { id }];
    case 'experiences':
      return ['Experience', { id }];
    case 'weeks':
      return ['Tabs', { screen: 'Planning', params: { monday: id } }];
    case 'dailyRecords':
      return ['Child', { id: record.childId, segment: 'dailyRecords', date: record.date }];
    case 'frameworks':
    case 'tags':
      return ['Tags'];
    case 'templates':
    case 'photos':
      return ['Tabs', { screen: 'Creations' }];
    case 'profile':
      return ['Tabs', { screen: 'Settings' }];
  }
}

/** Gives a function that opens any record on its own screen, and a conflict copy beside its original. */
export function useOpenRecord(): (ref: RecordRef) => void {
  const go = useGo();
  const { store } = useSession();
  return ({ collection, id }) => {
    const record = selectRecord(store.getState(), collection, id);
    if (record?.conflictOf) go.to('Conflict', { collection, id });
    else if (record) go.to(...destinationOf({ collection, record } as Filed));
  };
}
