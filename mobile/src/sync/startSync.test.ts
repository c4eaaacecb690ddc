import { retryNow } from './retries';
import { selectSyncStatus } from './status';
import { SUBSCRIBED } from '../../../test/sync/device';
import { memoryWorld, MINUTE, pass, SECOND, UID } from '../../../test/sync/memoryWorld';
import { aChild, aDay, anEntry, aReflection } from '../../../test/sync/records';
import { syncScenarios } from '../../../test/sync/scenarios';
import { DEFAULT_PROFILE } from '../domain/records/profile';
import { entitlementHeard } from '../store/access';
import { draftDropped, draftKept } from '../store/drafts';
import { selectNewerRecords, selectQueue } from '../store/queue';
import { editorsCounted } from '../store/status';
import { pullChanged } from '../store/syncActivity';

describe('against a server in memory', () => syncScenarios(memoryWorld));

describe('sync', () => {
  const note = aReflection('First thoughts');
  const stamp = { format: 1, createdAt: 1, updatedAt: 1, deviceId: 'laptop', revision: 1 };
  let server, settle, phone, tablet;

  beforeEach(async () => {
    const world = memoryWorld();
    ({ server, settle } = world);
    [phone, tablet] = [await world.addDevice(), await world.addDevice()];
    await settle();
  });

  const onServer = () => server.read(UID, 'reflections');
  const status = () => selectSyncStatus(phone.state).kind;

  it('retries at 1, 5 and 30 minutes, and then waits for Retry', async () => {
    phone.link.reachable = false;
    await phone.save('reflections', note);
    await pass(SECOND);
    for (const [tries, minutes] of [1, 5, 30].entries()) {
      await pass(minutes * MINUTE - 2 * SECOND);
      expect([phone.link.tries, status()]).toEqual([tries + 1, 'retrying']);
      await pass(2 * SECOND);
      expect(phone.link.tries).toBe(tries + 2);
    }
    phone.link.reachable = true;
    await pass(600 * MINUTE);
    expect([phone.link.tries, status()]).toEqual([4, 'failed']);

    phone.store.dispatch(retryNow());
    await pass(SECOND);
    expect(status()).toBe('current');
    expect(onServer()).toMatchObject([note]);
  });

  it('tries again at once on reconnecting', async () => {
    phone.link.reachable = false;
    await phone.save('reflections', note);
    await pass(SECOND);
    phone.link.reachable = true;
    phone.setOnline(false);
    phone.setOnline(true);
    await pass(SECOND);
    expect(onServer()).toMatchObject([note]);
  });

  it('sends what had given up once the server is heard again, though the Wi-Fi never dropped', async () => {
    phone.link.reachable = false;
    phone.store.dispatch(pullChanged({ collection: 'reflections', pull: 'behind' }));
    await phone.save('reflections', note);
    await pass(600 * MINUTE);
    expect(status()).toBe('failed');
    phone.link.reachable = true;
    phone.store.dispatch(pullChanged({ collection: 'reflections', pull: 'current' }));
    await pass(SECOND);
    expect(onServer()).toMatchObject([note]);
  });

  it('keeps a copy of an edit that a form left unsaved days ago writes over', async () => {
    await phone.save('reflections', note);
    await settle();
    phone.store.dispatch(draftKept({ key: 'reflection', changes: { id: note.id, text: 'Begun on Monday' } }));
    await tablet.edit('reflections', note.id, { text: 'Finished on Tuesday' });
    await settle();
    await phone.restart();
    await phone.edit('reflections', note.id, { text: 'Begun on Monday' });
    phone.store.dispatch(draftDropped('reflection'));
    await settle();
    expect(onServer()).toMatchObject([
      { text: 'Begun on Monday' },
      { text: 'Finished on Tuesday', conflictOf: note.id },
    ]);
    expect(phone.state.syncProgress.unseenEdits).toEqual({});
  });

  it('lets one refused record fail alone', async () => {
    phone.link.refuses = ({ id }) => id === note.id;
    await phone.commit([note, aReflection('Fine')].map((record) => ({ collection: 'reflections', record })));
    await pass(SECOND);
    expect(onServer()).toMatchObject([{ text: 'Fine' }]);
    expect(selectQueue(phone.state)).toMatchObject([{ entry: note }]);
  });

  it('keeps an edit made while the one before is on its way', async () => {
    await phone.save('reflections', note);
    await pass(65);
    expect([onServer().length, selectQueue(phone.state).length]).toEqual([1, 1]);
    await phone.edit('reflections', note.id, { text: 'Still typing' });
    await settle();
    expect(onServer()).toMatchObject([{ text: 'Still typing' }]);
  });

  it('sends a deletion only once Undo has lapsed, and with no content', async () => {
    await phone.save('reflections', note);
    await settle();
    await phone.remove('reflections', note.id);
    await pass(7 * SECOND);
    expect(tablet.all('reflections')).toHaveLength(1);
    await pass(2 * SECOND);
    expect(tablet.all('reflections')).toEqual([]);
    expect(Object.keys(onServer()[0]).sort()).toEqual([...Object.keys(stamp), 'id', 'deletedAt'].sort());
  });

  it('holds records while the subscription has ended, but not her profile, and sends them on renewal', async () => {
    phone.store.dispatch(entitlementHeard({ ...SUBSCRIBED, status: 'expired' }));
    await phone.save('reflections', note);
    await phone.save('profile', DEFAULT_PROFILE);
    await settle();
    expect([onServer().length, tablet.all('profile').length, status()]).toEqual([0, 1, 'unsubscribed']);
    phone.store.dispatch(entitlementHeard(SUBSCRIBED));
    await pass(SECOND);
    expect(onServer()).toMatchObject([note]);
  });

  it.each([null, { uid: 'someone-else' }])(
    'sends and erases nothing while the session is %j',
    async (session) => {
      phone.setSession(session);
      await phone.save('reflections', note);
      await phone.restart();
      await settle();
      expect([phone.link.tries, status()]).toEqual([0, 'signedOut']);
      phone.setSession({ uid: UID });
      await settle();
      expect(onServer()).toMatchObject([note]);
    },
  );

  it('leaves a newer format untouched, and keeps her own edit as a copy', async () => {
    const newer = { ...stamp, id: note.id, format: 2, paragraphs: ['A new shape'] };
    phone.setOnline(false);
    await phone.save('reflections', note);
    server.write(UID, 'reflections', newer);
    phone.setOnline(true);
    await settle();
    expect(onServer()).toEqual([newer, expect.objectContaining({ text: note.text, conflictOf: note.id })]);
    for (const device of [phone, tablet])
      expect(selectNewerRecords(device.state)).toMatchObject([{ entry: newer }]);
    expect(status()).toBe('current');
  });

  it('sets aside a document that fails its checks, and takes it in once it passes', async () => {
    server.write(UID, 'children', { ...stamp, ...aChild('Noah', { dob: '2027-03-11' }) });
    server.write(UID, 'children', { ...stamp, ...aChild('Mia') });
    await settle();
    expect(phone.all('children')).toMatchObject([{ firstName: 'Mia' }]);
    await pass(24 * 60 * MINUTE);
    await phone.restart();
    await settle();
    expect(phone.all('children')).toHaveLength(2);
    expect(phone.state.syncProgress.unreadable.children).toEqual([]);
  });

  describe('while a form is open', () => {
    async function arrives(collection, record, changes) {
      await phone.save(collection, record);
      await settle();
      phone.store.dispatch(editorsCounted(1));
      await tablet.edit(collection, record.id, changes);
      await settle();
    }

    it('keeps a copy of an arriving edit that the form writes over', async () => {
      await arrives('reflections', note, { text: 'On the tablet' });
      await phone.edit('reflections', note.id, { text: 'In the form' });
      await settle();
      expect(onServer()).toMatchObject([
        { text: 'In the form' },
        { text: 'On the tablet', conflictOf: note.id },
      ]);
    });

    it('makes no copy when the arriving edit survives', async () => {
      const [day, lunch] = [aDay('mia'), anEntry('meal', '12:00')];
      await arrives('dailyRecords', day, { entries: [lunch] });
      await phone.edit('dailyRecords', day.id, { entries: [lunch, anEntry('sleep', '13:00')] });
      await settle();
      expect(server.read(UID, 'dailyRecords')).toMatchObject([{ entries: [lunch, { type: 'sleep' }] }]);
    });
  });
});
