import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { encodeInBrowser } from './encodePhoto';
import { browserOutputs } from './outputs';
import { browserPhotoFiles } from './photoFiles';
import { browserStorage } from './storage';
import { phoneServices } from '../../mobile/src/services/phone/deviceServices';
import type { DeviceServices } from '../../mobile/src/services/services';

/** The phone's services, with browser versions of those that only a phone has. */
export const browserServices: DeviceServices = {
  ...phoneServices,
  storage: browserStorage,
  encodePhoto: encodeInBrowser,
  photoFilesOf: browserPhotoFiles,
  outputs: browserOutputs,
  DateTimeInput: BrowserDateTimeInput,
  photoPicker: {
    ...phoneServices.photoPicker,
    openSettings: async () =>
      window.alert('In a browser, camera access is in the site settings beside the address.'),
  },
};
