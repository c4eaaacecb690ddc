import { fetchingPhotos } from './fetchingPhotos';
import { retryNow } from './retries';
import { selectSyncStatus } from './status';
import { memoryWorld, MINUTE, pass, SECOND } from '../../../test/sync/memoryWorld';
import { aChild, anObservation, aPhoto, aReflection } from '../../../test/sync/records';
import { removeChild } from '../domain/removeChild';
import { draftDropped, draftKept } from '../store/drafts';
import { selectEverything } from '../store/selectors';
import { editorsCounted } from '../store/status';

const mia = aChild('Mia');
const photo = aPhoto([mia.id]);
const observation = anObservation(mia.id, { photoIds: [photo.id] });

let mediaStore, uploaded, settle, phone, tablet;

beforeEach(async () => {
  uploaded = new Set();
  mediaStore = {
    put: jest.fn(async () => {
      const key = `key-${mediaStore.put.mock.calls.length}`;
      uploaded.add(key);
      return key;
    }),
    get: jest.fn(async (key) => `download:${key}`),
    remove: jest.fn(async (key) => void uploaded.delete(key)),
  };
  const world = memoryWorld({ mediaStore });
  ({ settle } = world);
  [phone, tablet] = [await world.addDevice(), await world.addDevice()];
  phone.photosHeld.add(photo.id);
  await phone.commit([
    { collection: 'children', record: mia },
    { collection: 'photos', record: photo },
    { collection: 'observations', record: observation },
  ]);
});

/** Whether its record, its file and its upload exist. */
const traces = () => [tablet.all('photos').length, phone.photosHeld.size, uploaded.size];

describe('uploading', () => {
  it('uploads once, from the device that has the file', async () => {
    await settle();
    expect(mediaStore.put.mock.calls).toEqual([[`file:${photo.id}`]]);
    expect(tablet.all('photos')).toMatchObject([{ mediaKey: 'key-1' }]);
  });

  it('retries three times, and then waits for Retry', async () => {
    for (let n = 0; n < 4; n++) mediaStore.put.mockRejectedValueOnce(new Error('Refused'));
    await pass(35 * MINUTE);
    expect(mediaStore.put).toHaveBeenCalledTimes(3);
    await pass(600 * MINUTE);
    expect(mediaStore.put).toHaveBeenCalledTimes(4);
    expect(selectSyncStatus(phone.state).text).toMatch(/^1 photo couldn’t be synced/);
    phone.store.dispatch(retryNow());
    await settle();
    expect(selectSyncStatus(phone.state).kind).toBe('current');
    expect(traces()).toEqual([1, 1, 1]);
  });

  it('holds up no record behind a slow upload', async () => {
    mediaStore.put.mockReturnValue(new Promise(() => undefined));
    await pass(SECOND);
    await phone.save('reflections', aReflection('Later'));
    await pass(SECOND);
    expect(tablet.all('reflections')).toHaveLength(1);
  });

  it('keeps both the key and who was marked elsewhere, with no copy', async () => {
    mediaStore.put.mockRejectedValueOnce(new Error('Failed'));
    await settle();
    tablet.setOnline(false);
    await tablet.edit('photos', photo.id, { childIds: [mia.id, 'arjun'] });
    await pass(MINUTE);
    tablet.setOnline(true);
    await settle();
    expect(phone.all('photos')).toMatchObject([{ mediaKey: 'key-2', childIds: [mia.id, 'arjun'] }]);
    expect(phone.copies('photos')).toEqual([]);
  });
});

describe('fetching', () => {
  const encodePhoto = async (uri) => ({ uris: { full: uri, thumbnail: uri } });
  const filesOf = (device) => fetchingPhotos(device.photoFiles, device.store, { mediaStore, encodePhoto });

  it('brings a missing photo back once, however many ask', async () => {
    await settle();
    const files = filesOf(tablet);
    const uris = await Promise.all([files.uri(photo.id, 'thumbnail'), files.uri(photo.id, 'full')]);
    expect(uris).toEqual([`file:${photo.id}`, `file:${photo.id}`]);
    expect(mediaStore.get.mock.calls).toEqual([['key-1']]);
  });

  it('gives nothing for a photo that cannot be had, and tries again when next asked', async () => {
    await settle();
    const files = filesOf(tablet);
    mediaStore.get.mockRejectedValueOnce(new Error('Failed'));
    expect(await files.uri(photo.id, 'full')).toBeNull();
    expect(await files.uri(photo.id, 'full')).toBe(`file:${photo.id}`);
  });
});

describe('clearing away', () => {
  beforeEach(() => settle());

  it('removes every trace once no record uses it, across restarts and a failed removal', async () => {
    tablet.setOnline(false);
    mediaStore.remove.mockRejectedValueOnce(new Error('Failed'));
    await phone.remove('observations', observation.id);
    for (let n = 0; n < 3; n++) {
      await phone.restart();
      await pass(10 * SECOND);
    }
    expect(traces()).toEqual([1, 0, 0]);
    tablet.photosHeld.add(photo.id);
    tablet.setOnline(true);
    await settle();
    expect([...traces(), tablet.photosHeld.size]).toEqual([0, 0, 0, 0]);
  });

  it('keeps it when she undoes a child’s deletion', async () => {
    const undo = await phone.commit(removeChild(mia, [], selectEverything(phone.state)));
    await pass(7 * SECOND);
    await phone.commit(undo);
    await settle();
    expect(traces()).toEqual([1, 1, 1]);
    expect(phone.state.syncProgress.departed).toEqual([]);
  });

  it.each([
    ['a form is open', editorsCounted(1), editorsCounted(-1)],
    [
      'a draft uses it',
      draftKept({ key: 'story', changes: { photoIds: [photo.id] } }),
      draftDropped('story'),
    ],
  ])('keeps it while %s', async (_, hold, release) => {
    phone.store.dispatch(hold);
    await phone.remove('observations', observation.id);
    await settle();
    expect(traces()).toEqual([1, 1, 1]);
    phone.store.dispatch(release);
    await settle();
    expect(traces()).toEqual([0, 0, 0]);
  });

  it('keeps it while a conflict copy uses it', async () => {
    phone.setOnline(false);
    await tablet.edit('observations', observation.id, { narrative: 'A taller tower.' });
    await settle();
    await phone.edit('observations', observation.id, { photoIds: [] });
    await settle();
    phone.setOnline(true);
    await settle();
    expect(traces()).toEqual([1, 1, 1]);
    await tablet.remove('observations', tablet.copies('observations')[0].id);
    await settle();
    expect(traces()).toEqual([0, 0, 0]);
  });

  it('brings it back, unmarked, when it was deleted without knowing of a use', async () => {
    phone.setOnline(false);
    await phone.save('observations', anObservation(mia.id, { photoIds: [photo.id] }));
    await tablet.remove('observations', observation.id);
    await settle();
    expect(traces()).toEqual([0, 1, 0]);
    phone.setOnline(true);
    await settle();
    expect(traces()).toEqual([1, 1, 1]);
    expect(tablet.all('photos')).toMatchObject([{ childIds: null, mediaKey: 'key-2' }]);
  });

  it('never brings back a photo of a deleted child', async () => {
    phone.setOnline(false);
    await phone.save('observations', anObservation('jack', { photoIds: [photo.id] }));
    await tablet.commit(removeChild(mia, [], selectEverything(tablet.state)));
    await settle();
    phone.setOnline(true);
    await settle();
    expect(traces()).toEqual([0, 0, 0]);
    expect(tablet.all('observations')).toMatchObject([{ childId: 'jack', photoIds: [] }]);
  });
});
