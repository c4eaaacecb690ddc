import type { CollectionName } from '@fairywren/common';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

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
