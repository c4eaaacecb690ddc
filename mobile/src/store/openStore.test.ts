import fc from 'fast-check';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { commit } from './commit';
import { draftKept } from './drafts';
import { openStore } from './openStore';
import { selectAll } from './selectors';
import { phoneStorage } from '../../../test/support/phoneStorage';
import { shiftDay, today } from '../domain/dates';
import { newId } from '../domain/ids';
import { blankObservation } from '../domain/records/observation';

const LONGEST_HINDI = 'ब'.repeat(5000);

function observation(daysAgo = 0, narrative = 'Mia built a tower.') {
  const date = shiftDay(today(), -daysAgo);
  return { ...blankObservation('mia'), id: newId(date), date, narrative };
}

async function open(storage, uid = 'tess') {
  const opened = await openStore(storage, uid);
  await opened.loadHistory();
  const save = (...records) =>
    opened.store.dispatch(
      commit(
        records.map((record) => ({ collection: 'observations', record })),
        { evenIfReadOnly: true },
      ),
    );
  return { ...opened, save, observations: () => selectAll(opened.store.getState(), 'observations') };
}

async function storageHolding(records) {
  const storage = phoneStorage();
  const first = await open(storage);
  first.save(...records);
  await first.close();
  storage.written.length = 0;
  return storage;
}

const bytesWritten = (storage) => sumBy(storage.written.splice(0), ([, value]) => Buffer.byteLength(value));

test('three years of records load from storage that refuses rows over 2 MB', async () => {
  const storage = await storageHolding([
    ...range(3 * 365).map((day) => observation(day, 'word '.repeat(600))),
    ...range(200).map(() => observation(40, LONGEST_HINDI)),
  ]);
  expect((await open(storage)).observations()).toHaveLength(3 * 365 + 200);
});

test('it opens with recent months alone, and opening writes nothing', async () => {
  const storage = await storageHolding([observation(0), observation(400)]);
  const { store, loadHistory, close } = await openStore(storage, 'tess');
  expect(selectAll(store.getState(), 'observations')).toHaveLength(1);
  await loadHistory();
  expect(selectAll(store.getState(), 'observations')).toHaveLength(2);
  await close();
  expect(storage.written).toEqual([]);
});

test('a failed read at start overwrites nothing, and a retry finds everything', async () => {
  const storage = await storageHolding([observation(0), observation(400)]);
  storage.faults.reads = 1;
  await expect(openStore(storage, 'tess')).rejects.toThrow('Read failed');

  const { store, loadHistory, close } = await openStore(storage, 'tess');
  storage.faults.reads = 1;
  await loadHistory();
  expect(store.getState().status.history).toBe('failed');
  await loadHistory();
  await close();
  expect(selectAll(store.getState(), 'observations')).toHaveLength(2);
  expect(storage.written).toEqual([]);
});

test('a write to a month that is still unread keeps what that month holds', async () => {
  const storage = await storageHolding([observation(400)]);
  const early = await openStore(storage, 'tess');
  early.store.dispatch(
    commit([{ collection: 'observations', record: observation(400) }], { evenIfReadOnly: true }),
  );
  expect(await early.flush()).toBe(false);
  await early.loadHistory();
  await early.close();
  expect((await open(storage)).observations()).toHaveLength(2);
});

test('a failed write is reported, and retried without another edit', async () => {
  const storage = phoneStorage();
  const { store, save, flush } = await open(storage);
  await flush();
  jest.useFakeTimers();
  storage.faults.writes = Infinity;
  save(observation());
  expect(await flush()).toBe(false);
  expect(store.getState().status.storageFailing).toBe(true);

  storage.faults.writes = 0;
  await jest.advanceTimersByTimeAsync(5000);
  jest.useRealTimers();
  expect(store.getState().status.storageFailing).toBe(false);
  expect((await open(storage)).observations()).toHaveLength(1);
});

test('accounts on one device see nothing of each other, and erasing one leaves the other', async () => {
  const storage = await storageHolding([observation()]);
  const other = await open(storage, 'tes');
  expect(other.observations()).toEqual([]);
  other.save(observation());
  other.store.dispatch(
    draftKept({ key: 'k', noun: 'plan', route: { name: 'PlanEditor' }, isNew: true, changes: {} }),
  );
  await other.erase();

  expect([...storage.rows.keys()].filter((key) => key.startsWith('account/tes/'))).toEqual([]);
  expect((await open(storage)).observations()).toHaveLength(1);
});

test('after any edits to a crowded month, each save is small and a restart finds the same records', async () => {
  const edit = fc.record({
    index: fc.nat(59),
    length: fc.integer({ min: 1, max: 5000 }),
    restart: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(edit, { minLength: 10, maxLength: 20 }), async (edits) => {
      const records = range(60).map(() => observation(0, LONGEST_HINDI.slice(0, 2500)));
      const storage = await storageHolding(records.slice(0, 50));
      let app = await open(storage);
      for (const { index, length, restart } of edits) {
        app.save({ ...records[index], narrative: LONGEST_HINDI.slice(0, length) });
        await app.flush();
        expect(bytesWritten(storage)).toBeLessThan(256 * 1024);
        if (!restart) continue;
        const before = app.store.getState().records;
        await app.close();
        app = await open(storage);
        expect(app.store.getState().records).toEqual(before);
      }
    }),
    { seed: 11, numRuns: 10 },
  );
});
