import config from '../../test/firebase.json';

/** The Firebase CLI never reaches a real project whose id starts with `demo-`. */
export const PROJECT_ID = 'demo-fairywren';

export const EMULATOR_PORTS = {
  auth: config.emulators.auth.port,
  firestore: config.emulators.firestore.port,
  functions: config.emulators.functions.port,
};
