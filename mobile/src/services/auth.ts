export type Account = { uid: string; email: string };

/** Each call rejects with an error whose message is fit to show her. */
export type AuthService = {
  signIn: (email: string, password: string) => Promise<Account>;
  createAccount: (email: string, password: string) => Promise<Account>;
  sendPasswordReset: (email: string) => Promise<void>;
  signOut: () => Promise<void>;
  /** Reports who the service takes to be signed in, once it knows and on each change. */
  watch: (listener: (account: Account | null) => void) => () => void;
};
