import { registerRootComponent } from 'expo';

import { createApp, NotConfigured } from './src';
import { firebaseSettings } from './src/config/firebase';
import { connectFirebase } from './src/services/firebase/connection';
import { phonePersistence } from './src/services/firebase/phonePersistence';
import { createServerServices } from './src/services/firebase/serverServices';
import { phoneServices } from './src/services/phone/deviceServices';

const settings = firebaseSettings();

registerRootComponent(
  settings
    ? createApp({ ...phoneServices, ...createServerServices(connectFirebase(settings, phonePersistence())) })
    : NotConfigured,
);
