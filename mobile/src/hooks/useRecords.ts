import type { CollectionName } from '@fairywren/common';
import { useMemo } from 'react';
import { shallowEqual, useDispatch, useSelector, useStore } from 'react-redux';

import type { Stored } from '../domain/stored';
import { selectRecord } from '../store/selectors';
import type { AppDispatch, RootState } from '../store/state';

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();

export function useRecord<C extends CollectionName>(
  collection: C,
  id: string | undefined,
): Stored<C> | undefined {
  return useAppSelector((state) => selectRecord(state, collection, id));
}

/** Those of the records that still exist, in the order given. */
export function useRecords<C extends CollectionName>(collection: C, ids: readonly string[]): Stored<C>[] {
  return useAppSelector(
    (state) => ids.map((id) => selectRecord(state, collection, id)).filter((record) => record !== undefined),
    shallowEqual,
  );
}

/** The state, taken afresh only when a record changes, for memoising work that reads many records. */
export function useRecordsState(): RootState {
  const store = useStore<RootState>();
  const records = useAppSelector((state) => state.records);
  return useMemo(() => ({ ...store.getState(), records }), [store, records]);
}
