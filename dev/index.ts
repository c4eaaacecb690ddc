import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createApp } from '../mobile/src';
import { browserServices } from './browser/deviceServices';
import { withDemo } from './demo/install';
import { connectEmulators } from './emulators/connect';
import { StandInPanel } from './panel/StandInPanel';
import { withStandIns } from './standIns/withStandIns';
import { createServerServices } from '../mobile/src/services/firebase/serverServices';
import { phoneServices } from '../mobile/src/services/phone/deviceServices';

const inBrowser = Platform.OS === 'web';
const firebase = connectEmulators(inBrowser);
const services = withStandIns(
  { ...(inBrowser ? browserServices : phoneServices), ...createServerServices(firebase) },
  firebase,
);
const App = createApp(withDemo(services));

registerRootComponent(() => createElement(StandInPanel, { services }, createElement(App)));
