import fc from 'fast-check';
import uniq from 'lodash/uniq';

import { memoryWorld, MINUTE, pass, SECOND, UID } from '../../../test/sync/memoryWorld';
import { aChild, aDay, anEntry, aReflection } from '../../../test/sync/records';
import { blankWeek } from '../domain/records/week';
import { contentOf } from '../domain/stored';
import { selectQueue } from '../store/queue';

const RUNS = Number(process.env.SIMULATION_RUNS ?? 200);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);

/** Each edit adds a word of its own to a record's text, so any edit can be looked for afterwards. */
const SUBJECTS = [
  ...['2027-03-recent', '2026-01-old'].map((id) => ({
    collection: 'reflections',
    id,
    textOf: (record) => record.text,
    withText: (text) => ({ ...aReflection(text), id }),
  })),
  {
    collection: 'weeks',
    id: '2027-03-08',
    textOf: (record) => record.reflection,
    withText: (reflection) => ({ ...blankWeek('2027-03-08'), reflection }),
  },
  {
    collection: 'dailyRecords',
    id: aDay('mia').id,
    textOf: (record) => record.entries[0].detail,
    withText: (detail) => aDay('mia', { entries: [anEntry('meal', '12:00', { detail })] }),
  },
  {
    collection: 'children',
    id: 'mia',
    // A deleted child takes every edit along, by design. Her allergens make the two versions blend.
    permanent: true,
    textOf: (record) => record.needs,
    withText: (needs) =>
      aChild('Mia', { id: 'mia', needs, allergens: [['egg', 'soy', 'fish'][Number(needs.at(-1)) % 3]] }),
  },
];

const ACTIONS = [
  'edit',
  'edit',
  'edit',
  'edit',
  'delete',
  'dropCopy',
  'offline',
  'online',
  'online',
  'outage',
  'loseAck',
  'restart',
  'skew',
];

const steps = fc.array(
  fc.record({
    action: fc.constantFrom(...ACTIONS),
    device: fc.nat(2),
    subject: fc.nat(SUBJECTS.length - 1),
    skew: fc.constantFrom(0, -3 * SECOND, 20 * MINUTE, -3000 * MINUTE, 3000 * MINUTE),
    pause: fc.constantFrom(0, 0, 60, 150, 400, 2 * SECOND, 10 * SECOND, 2 * MINUTE),
  }),
  { maxLength: 80, size: 'max' },
);

const latencies = fc.array(fc.constantFrom(1, 20, 100, 500, 3000), { minLength: 7, maxLength: 7 });

async function simulate(script, delays) {
  let trips = 0;
  const { server, addDevice } = memoryWorld({ latency: () => delays[trips++ % delays.length] });
  // Ids break ties, so their order is part of the seed.
  const devices = [await addDevice(), await addDevice(), await addDevice()];
  devices.forEach((device) => device.setOnline(false));
  devices.sort((a, b) => (a.state.device.id < b.state.device.id ? -1 : 1));
  devices.forEach((device) => device.setOnline(true));
  const histories = SUBJECTS.map(() => ({ wanted: new Set(), authors: new Set() }));

  for (const [turn, step] of script.entries()) {
    const device = devices[step.device];
    const { collection, id, textOf, withText, permanent } = SUBJECTS[step.subject];
    const { wanted, authors } = histories[step.subject];
    const seen = device.read(collection, id);

    async function discard(record) {
      if (!record) return;
      authors.add(device);
      for (const word of textOf(record).split(' ')) wanted.delete(word);
      await device.remove(collection, record.id);
    }

    await {
      edit() {
        wanted.add(`w${turn}`);
        authors.add(device);
        return device.save(collection, withText(seen ? `${textOf(seen)} w${turn}` : `w${turn}`));
      },
      delete: () => permanent || discard(seen),
      dropCopy: () => discard(device.copies(collection).find(({ conflictOf }) => conflictOf === id)),
      offline: () => device.setOnline(false),
      online: () => device.setOnline((device.link.reachable = true)),
      outage: () => (device.link.reachable = false),
      loseAck: () => device.link.acksToLose++,
      restart: () => device.restart(),
      skew: () => (device.skew = step.skew),
    }[step.action]();
    await pass(step.pause);
  }

  for (const device of devices) {
    Object.assign(device.link, { reachable: true, acksToLose: 0 });
    device.setOnline(false);
    device.setOnline(true);
  }
  await pass(60 * MINUTE);
  for (const device of devices) {
    await device.restart();
    device.kill();
    expect(selectQueue(device.state)).toEqual([]);
  }

  for (const [index, { collection, id, textOf }] of SUBJECTS.entries()) {
    const versionsIn = (records) =>
      Object.fromEntries(
        records
          .filter((record) => !record.deletedAt && (record.conflictOf ?? record.id) === id)
          .map((record) => [record.id, contentOf(record)]),
      );
    const held = versionsIn(server.read(UID, collection));
    for (const device of devices) {
      expect(versionsIn([...device.all(collection), ...device.copies(collection)])).toEqual(held);
    }

    const { wanted, authors } = histories[index];
    const texts = Object.values(held).map(textOf);
    expect(texts.join(' ').split(' ')).toEqual(expect.arrayContaining([...wanted]));
    expect(texts).toEqual(uniq(texts));
    if (authors.size === 1) expect(Object.keys(held).filter((key) => key !== id)).toEqual([]);
  }
}

it(
  `brings three devices to the same records with no edit lost and no duplicate copy, in ${RUNS} runs`,
  () =>
    fc.assert(fc.asyncProperty(steps, latencies, simulate), { numRuns: RUNS, seed: SEED, unbiased: true }),
  RUNS * 2 * SECOND,
);
