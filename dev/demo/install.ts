/// <reference types="expo/types/metro-require" />
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { isDemoLogin } from './login';
import { PICTURE_NAMES, type PictureName } from './pictureList';
import { asSynced, putOnDevice } from './putOnDevice';
import { DEMO_PROFILE, demoRecords } from './records';
import { photoId } from './records/photos';
import { toDay, today, type Day } from '../../mobile/src/domain/dates';
import type { Account } from '../../mobile/src/services/auth';
import type { PhotoFiles } from '../../mobile/src/services/photos';
import type { Services } from '../../mobile/src/services/services';
import { createAccountStorage } from '../../mobile/src/store/persistence/accountStorage';
import { toDocument } from '../../mobile/src/sync/documents';

const pictureFiles = require.context('./pictures', true, /\.jpg$/);

/** The same services, except that a demo login finds the demo service on the device when it opens. */
export function withDemo(services: Services): Services {
  const { auth } = services;
  async function install(account: Account): Promise<Account> {
    if (isDemoLogin(account.email)) await installDemo(account, services);
    return account;
  }
  return {
    ...services,
    auth: {
      ...auth,
      signIn: (...login) => auth.signIn(...login).then(install),
      createAccount: (...login) => auth.createAccount(...login).then(install),
    },
  };
}

async function installDemo({ uid }: Account, { storage, cloud, photoFilesOf }: Services): Promise<void> {
  const { records } = await createAccountStorage(storage, uid).readRecent(today());
  if (Object.keys(records.profile).length > 0) return;
  const day = await agreeOnDay(cloud, uid);
  const sizes = PICTURE_NAMES.map(async (name) => [name, await keepPicture(name, day, photoFilesOf(uid))]);
  await putOnDevice(storage, uid, demoRecords(day, Object.fromEntries(await Promise.all(sizes))), day);
}

/** The first device dates the demo by uploading its profile, so a later one makes the very same records. */
async function agreeOnDay(cloud: Services['cloud'], uid: string): Promise<Day> {
  const { entry } = asSynced({ collection: 'profile', record: DEMO_PROFILE }, today());
  const { createdAt } = await cloud.collection(uid, 'profile').transact(entry.id, (held) => ({
    writes: held ? [] : [toDocument(entry)],
    createdAt: Number((held ?? entry).createdAt),
  }));
  return toDay(new Date(createdAt));
}

async function keepPicture(name: PictureName, day: Day, files: PhotoFiles): Promise<number> {
  await files.keep(photoId(name, day), 'thumbnail', await temporaryCopy(`./thumbnails/${name}.jpg`));
  return files.keep(photoId(name, day), 'full', await temporaryCopy(`./${name}.jpg`));
}

async function temporaryCopy(path: string): Promise<string> {
  const { uri, hash } = Asset.fromModule(pictureFiles(path));
  if (Platform.OS === 'web') return uri;
  return (await File.downloadFileAsync(uri, new File(Paths.cache, `${hash}.jpg`), { idempotent: true })).uri;
}
