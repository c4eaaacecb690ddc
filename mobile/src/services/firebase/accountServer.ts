import type { AccountServer } from '../accountServer';
import type { FirebaseConnection } from './connection';

export function createAccountServer(firebase: FirebaseConnection): AccountServer {
  return { firebase };
}
