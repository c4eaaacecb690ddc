import { FUNCTIONS_REGION } from '@fairywren/common';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { initializeFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import once from 'lodash/once';

/** Firestore and Functions start on first use, which is after Home is on screen. */
export type FirebaseConnection = { auth: Auth; firestore: () => Firestore; functions: () => Functions };

export function connectFirebase(options: FirebaseOptions, persistence: Persistence): FirebaseConnection {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: once(() => initializeFirestore(app, { ignoreUndefinedProperties: true })),
    functions: once(() => getFunctions(app, FUNCTIONS_REGION)),
  };
}
