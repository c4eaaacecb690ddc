import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';

import type { DeviceServices } from '../services';
import { encodePhoto } from './encodePhoto';
import { phoneNetwork } from './network';
import { phoneOutputs } from './outputs';
import { PhoneDateTimeInput } from './PhoneDateTimeInput';
import { phonePhotoFiles } from './photoFiles';
import { phonePhotoPicker } from './photoPicker';

export const phoneServices: DeviceServices = {
  version: Constants.expoConfig?.version ?? '',
  storage: AsyncStorage,
  network: phoneNetwork,
  photoPicker: phonePhotoPicker,
  encodePhoto,
  photoFilesOf: phonePhotoFiles,
  outputs: phoneOutputs,
  openLink: (url) => openURL(url),
  DateTimeInput: PhoneDateTimeInput,
};
