import type { ServerServices } from '../services';
import { createAccountServer } from './accountServer';
import { createAuth } from './auth';
import { createCloud } from './cloud';
import type { FirebaseConnection } from './connection';

export function createServerServices(firebase: FirebaseConnection): ServerServices {
  return {
    auth: createAuth(firebase.auth),
    cloud: createCloud(firebase.firestore),
    accountServer: createAccountServer(firebase),
  };
}
