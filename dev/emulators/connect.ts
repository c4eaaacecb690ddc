import Constants from 'expo-constants';
import { browserLocalPersistence, connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import once from 'lodash/once';
import tap from 'lodash/tap';

import { EMULATOR_PORTS, PROJECT_ID } from './addresses';
import { connectFirebase, type FirebaseConnection } from '../../mobile/src/services/firebase/connection';
import { phonePersistence } from '../../mobile/src/services/firebase/phonePersistence';

/** The emulators run on the machine that serves the app. */
export function connectEmulators(inBrowser: boolean): FirebaseConnection {
  const host = inBrowser
    ? window.location.hostname
    : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
  const { auth, firestore, functions } = connectFirebase(
    { projectId: PROJECT_ID, apiKey: PROJECT_ID },
    inBrowser ? browserLocalPersistence : phonePersistence(),
  );
  connectAuthEmulator(auth, `http://${host}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
  return {
    auth,
    firestore: once(() =>
      tap(firestore(), (started) => connectFirestoreEmulator(started, host, EMULATOR_PORTS.firestore)),
    ),
    functions: once(() =>
      tap(functions(), (started) => connectFunctionsEmulator(started, host, EMULATOR_PORTS.functions)),
    ),
  };
}
