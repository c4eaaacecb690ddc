import { FirebaseError } from 'firebase/app';

// New projects hide whether an address has an account, so the older codes get the same words.
const NO_MATCH = 'That e-mail and password don’t match an account.';

const REASONS: Record<string, string> = {
  'auth/invalid-credential': NO_MATCH,
  'auth/invalid-login-credentials': NO_MATCH,
  'auth/wrong-password': NO_MATCH,
  'auth/user-not-found': NO_MATCH,
  'auth/invalid-email': 'That doesn’t look like an e-mail address.',
  'auth/email-already-in-use': 'There is already an account for that e-mail. Sign in instead.',
  'auth/weak-password': 'That password is too easy to guess. Choose a longer one.',
  'auth/password-does-not-meet-requirements': 'That password is too easy to guess. Choose a longer one.',
  'auth/user-disabled': 'This account has been turned off.',
  'auth/too-many-requests': 'There have been too many tries. Wait a few minutes, or reset your password.',
  'auth/network-request-failed': 'Fairywren can’t reach the internet. Check your connection and try again.',
};

/** Throws the sign-in service's refusal again, in plain words. */
export function explainAuthError(error: unknown): never {
  if (!(error instanceof FirebaseError)) throw error;
  const reason = error.code.replace('auth/', '').replaceAll('-', ' ');
  throw new Error(REASONS[error.code] ?? `The sign-in service refused: ${reason}.`, { cause: error });
}
