import { configureStore } from '@reduxjs/toolkit';

import { commit } from './commit';
import { entriesPut } from './records';
import { selectEntry, selectRecord } from './selectors';
import { rootReducer } from './state';
import { blankObservation } from '../domain/records/observation';
import { DEFAULT_PROFILE } from '../domain/records/profile';

const NOTE = { ...blankObservation('mia'), narrative: 'Mia built a tower.', photoIds: ['tower'] };

function accountThatIs(status) {
  const empty = rootReducer(undefined, { type: 'start' });
  const entitlement = {
    status,
    expiresAt: Date.now() + 1e9,
    productId: 'monthly',
    originalTransactionId: '1',
  };
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: { ...empty, access: { ...empty.access, entitlement } },
  });
  return {
    ...store,
    save: (record, options?) => store.dispatch(commit([{ collection: 'observations', record }], options)),
    remove: () => store.dispatch(commit([{ collection: 'observations', deleteId: NOTE.id }])),
    entry: () => selectEntry(store.getState(), 'observations', NOTE.id),
  };
}

afterEach(() => jest.restoreAllMocks());

test('it trims text, and saving the same content again is no new version', () => {
  const account = accountThatIs('active');
  account.save({ ...NOTE, narrative: '  Mia built a tower.\n' });
  const first = account.entry();
  account.save({ ...first, planId: undefined });
  expect(first).toMatchObject({ narrative: 'Mia built a tower.', revision: 1, syncState: 'local' });
  expect(account.entry()).toBe(first);
});

test('a record that breaks its rules is refused', () => {
  const account = accountThatIs('active');
  expect(() => account.save({ ...NOTE, narrative: 'x'.repeat(5001) })).toThrow('5,000 characters');
  expect(account.entry()).toBeUndefined();
});

test('an edit is later than what it replaces though the clock went back', () => {
  const account = accountThatIs('active');
  account.save(NOTE);
  const { updatedAt } = account.entry();
  jest.spyOn(Date, 'now').mockReturnValue(updatedAt - 60_000);
  account.save({ ...NOTE, setting: 'Lounge room' });
  expect(account.entry().updatedAt).toBeGreaterThan(updatedAt);
});

test('deleting leaves no content and lets go of the photos, and Undo brings the record back', () => {
  const account = accountThatIs('active');
  account.save(NOTE);
  const undo = account.remove();
  expect(JSON.stringify(account.entry())).not.toMatch(/mia|tower/i);
  expect(account.getState().device.loosePhotoIds).toEqual(['tower']);

  account.dispatch(commit(undo));
  expect(selectRecord(account.getState(), 'observations', NOTE.id)).toMatchObject(NOTE);
});

test('a read-only account can delete and change its profile, and nothing else', () => {
  const account = accountThatIs('expired');
  expect(account.save(NOTE)).toBeNull();
  expect(account.entry()).toBeUndefined();

  account.save(NOTE, { evenIfReadOnly: true });
  expect(account.remove()).toHaveLength(1);
  expect(account.dispatch(commit([{ collection: 'profile', record: DEFAULT_PROFILE }]))).toHaveLength(1);
});

test('a record in a newer format is never overwritten', () => {
  const account = accountThatIs('active');
  account.save(NOTE);
  const newer = { ...account.entry(), format: 99 };
  account.dispatch(entriesPut([{ collection: 'observations', entry: newer }]));
  expect(() => account.save(NOTE)).toThrow('Update the app');
  account.remove();
  expect(account.entry()).toBe(newer);
});
