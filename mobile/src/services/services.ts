import type { ComponentType } from 'react';

import type { AccountServer } from './accountServer';
import type { Account, AuthService } from './auth';
import type { Billing } from './billing';
import type { Cloud } from './cloud';
import type { DateTimeInputProps } from './dateTimeInput';
import type { MediaStore } from './mediaStore';
import type { Network } from './network';
import type { Outputs } from './outputs';
import type { PhotoEncoder, PhotoFiles, PhotoPicker } from './photos';
import type { KeyValueStorage } from './storage';

export type ServerServices = { auth: AuthService; cloud: Cloud; accountServer: AccountServer };

export type DeviceServices = {
  version: string;
  storage: KeyValueStorage;
  network: Network;
  photoPicker: PhotoPicker;
  encodePhoto: PhotoEncoder;
  photoFilesOf: (uid: Account['uid']) => PhotoFiles;
  outputs: Outputs;
  openLink: (url: string) => Promise<unknown>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
};

/** Everything outside the app that it talks to. An entry point hands these in. */
export type Services = ServerServices & DeviceServices & { billing?: Billing; mediaStore?: MediaStore };
