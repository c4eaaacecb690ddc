import type { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type User,
} from 'firebase/auth';

import type { Account, AuthService } from '../auth';
import { explainAuthError } from './authErrors';

function accountOf({ user }: { user: User }): Account {
  return { uid: user.uid, email: user.email ?? '' };
}

export function createAuth(auth: Auth): AuthService {
  return {
    signIn: (email, password) =>
      signInWithEmailAndPassword(auth, email, password).then(accountOf, explainAuthError),
    createAccount: (email, password) =>
      createUserWithEmailAndPassword(auth, email, password).then(accountOf, explainAuthError),
    sendPasswordReset: (email) =>
      sendPasswordResetEmail(auth, email).catch((error: unknown) => {
        // Whether an address has an account is nobody else's business.
        if ((error as FirebaseError).code !== 'auth/user-not-found') explainAuthError(error);
      }),
    signOut: () => signOut(auth),
    watch: (listener) => onAuthStateChanged(auth, (user) => listener(user && accountOf({ user }))),
  };
}
