import times from 'lodash/times';

import type { Device } from './device';
import { aChild, aDay, anEntry, anObservation, aReflection } from './records';
import { choose } from '../../mobile/src/domain/conflicts/choices';
import { blankPlan } from '../../mobile/src/domain/records/plan';
import { DEFAULT_PROFILE } from '../../mobile/src/domain/records/profile';
import { removeChild } from '../../mobile/src/domain/removeChild';
import { selectEverything } from '../../mobile/src/store/selectors';

/** `settle` waits until no device has anything more that it could send or fetch without a retry. */
type World = { addDevice: () => Promise<Device>; settle: () => Promise<unknown> };

/** The main scenarios, which hold for the server in memory and for Firestore alike. */
export function syncScenarios(createWorld: () => World | Promise<World>) {
  let world: World;
  let phone: Device;
  let tablet: Device;

  beforeEach(async () => {
    world = await createWorld();
    [phone, tablet] = [await world.addDevice(), await world.addDevice()];
    // The tablet's edits are the later ones, and Undo has lapsed for both.
    [phone.skew, tablet.skew] = [-600_000, -300_000];
  });

  async function apart(work: () => Promise<unknown>, returning = [phone, tablet]) {
    await world.settle();
    returning.forEach((device) => device.setOnline(false));
    await work();
    for (const device of returning) {
      device.setOnline(true);
      await world.settle();
    }
  }

  const texts = (records: { text: string }[]) => records.map(({ text }) => text);

  it('sends what was written offline, after a restart too', async () => {
    const note = aReflection('Mưa rơi 🌧 مرحبا');
    await apart(async () => {
      await phone.save('reflections', note);
      await phone.restart();
      expect(phone.read('reflections', note.id)?.syncState).toBe('local');
    });
    for (const device of [phone, tablet]) {
      expect(device.read('reflections', note.id)).toMatchObject({ ...note, syncState: 'synced' });
    }
  });

  it('gives a new device everything, over several pages', async () => {
    await phone.commit(times(23, (n) => ({ collection: 'reflections', record: aReflection(`Note ${n}`) })));
    await world.settle();
    const laptop = await world.addDevice();
    expect(laptop.state.syncProgress.filled).toBe(false);
    await world.settle();
    expect(laptop.state.syncProgress.filled).toBe(true);
    expect([tablet, laptop].map((device) => device.all('reflections').length)).toEqual([23, 23]);
  });

  it.each(['earlier', 'later'])(
    'lets the later of two offline edits win, with exactly one copy, when the %s one is sent first',
    async (first) => {
      const note = aReflection('First thoughts');
      await phone.save('reflections', note);
      await apart(
        async () => {
          await phone.edit('reflections', note.id, { text: 'On the phone' });
          await tablet.edit('reflections', note.id, { text: 'On the tablet' });
        },
        first === 'earlier' ? [phone, tablet] : [tablet, phone],
      );
      for (const device of [phone, tablet]) {
        expect(texts(device.all('reflections'))).toEqual(['On the tablet']);
        expect(texts(device.copies('reflections'))).toEqual(['On the phone']);
      }
    },
  );

  it('makes no copy of an edit whose acknowledgement was lost, though another device has built on it', async () => {
    const note = aReflection('First thoughts');
    await world.settle();
    await phone.save('reflections', note);
    const unacknowledged = new Map(phone.storage.rows);
    await world.settle();
    await apart(async () => {
      await tablet.edit('reflections', note.id, { text: 'Second thoughts' });
      await world.settle();
      phone.kill();
      unacknowledged.forEach((row, key) => phone.storage.rows.set(key, row));
      await phone.restart();
      expect(phone.read('reflections', note.id)?.syncState).toBe('local');
    }, [phone]);
    expect(texts(phone.all('reflections'))).toEqual(['Second thoughts']);
    expect(phone.copies('reflections')).toEqual([]);
  });

  it('lets a device with a slow clock edit what it has seen', async () => {
    const note = aReflection('First thoughts');
    await tablet.save('reflections', note);
    await world.settle();
    await phone.edit('reflections', note.id, { text: 'Second thoughts' });
    await world.settle();
    expect(texts([...tablet.all('reflections'), ...tablet.copies('reflections')])).toEqual([
      'Second thoughts',
    ]);
  });

  it('keeps an edit as a copy when the record was deleted later elsewhere', async () => {
    const note = aReflection('First thoughts');
    await phone.save('reflections', note);
    await apart(async () => {
      await phone.edit('reflections', note.id, { text: 'Worth keeping' });
      await tablet.remove('reflections', note.id);
    });
    expect(phone.all('reflections')).toEqual([]);
    expect(texts(phone.copies('reflections'))).toEqual(['Worth keeping']);
  });

  it('combines a day that both devices began', async () => {
    const day = aDay('mia');
    const [lunch, nap] = [anEntry('meal', '12:00'), anEntry('sleep', '13:00')];
    await apart(async () => {
      await phone.save('dailyRecords', { ...day, entries: [lunch] });
      await tablet.save('dailyRecords', { ...day, entries: [nap] });
    });
    const original = phone.read('dailyRecords', day.id);
    await phone.commit(
      phone
        .copies('dailyRecords')
        .flatMap((copy) => choose('both', { collection: 'dailyRecords', copy, original }) ?? []),
    );
    await world.settle();
    expect(tablet.read('dailyRecords', day.id)?.entries).toEqual([lunch, nap]);
    expect(tablet.copies('dailyRecords')).toEqual([]);
  });

  it('joins a new device’s profile to hers without a copy', async () => {
    await apart(async () => {
      await phone.save('profile', { ...DEFAULT_PROFILE, displayName: 'Tess', workingDays: [1, 2] });
      await tablet.save('profile', { ...DEFAULT_PROFILE, favouriteExperienceIds: ['snail-trails'] });
    });
    expect(phone.all('profile')).toMatchObject([
      { displayName: 'Tess', workingDays: [1, 2], favouriteExperienceIds: ['snail-trails'] },
    ]);
    expect(phone.copies('profile')).toEqual([]);
  });

  it('removes what was made offline for a child deleted elsewhere', async () => {
    const [mia, jack] = [aChild('Mia'), aChild('Jack')];
    await phone.commit([mia, jack].map((record) => ({ collection: 'children', record })));
    await apart(async () => {
      await phone.commit(removeChild(mia, [jack], selectEverything(phone.state)));
      await tablet.edit('children', mia.id, { needs: 'Asthma' });
      await tablet.save('observations', anObservation(mia.id));
      await tablet.save('plans', { ...blankPlan(), title: 'Towers with Mia', childIds: [mia.id, jack.id] });
    });
    for (const device of [phone, tablet]) {
      expect(selectEverything(device.state, 'withConflictCopies')).toMatchObject([
        { record: { firstName: 'Jack' } },
        { record: { title: 'Towers with a friend', childIds: [jack.id] } },
      ]);
      expect(JSON.stringify(device.state)).not.toContain('Mia');
    }
  });
}
