import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';

import type { PhotoPicker } from '../photos';

function urisOf(result: ImagePickerResult): string[] {
  return result.assets?.map((asset) => asset.uri) ?? [];
}

export const phonePhotoPicker: PhotoPicker = {
  async pick(source, limit) {
    // The system's album picker needs no permission, and some Android ones ignore the limit.
    if (source === 'album') {
      const chosen = await launchImageLibraryAsync({
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
      });
      return urisOf(chosen).slice(0, limit);
    }
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? urisOf(await launchCameraAsync()) : 'denied';
  },
  async recover() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? urisOf(result) : [];
  },
  openSettings: () => openSettings(),
};
