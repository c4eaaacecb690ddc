import { FUNCTIONS_REGION, type VerifyAnswer, type VerifyRequest } from '@fairywren/common';
import { initializeApp } from 'firebase-admin/app';
import { onCall, type CallableFunction, type CallableRequest } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';
import { z } from 'zod';

import { deleteAccount } from './deleteAccount';
import { verifyPurchase } from './purchases';
import { refusal } from './refusal';
import type { Verifiers } from './stores/verifier';

type Functions = {
  verifyPurchase: CallableFunction<unknown, Promise<VerifyAnswer>>;
  deleteAccount: CallableFunction<unknown, Promise<void>>;
};

const RECENT_SIGN_IN_SECONDS = 15 * 60;

const requestSchema: z.ZodType<VerifyRequest> = z.object({
  receipt: z.object({ store: z.string().max(40), token: z.string().min(1).max(20_000) }).nullable(),
  claim: z.boolean(),
});

export function callerOf({ auth }: CallableRequest): NonNullable<CallableRequest['auth']> {
  if (!auth) throw refusal('unauthenticated', 'Sign in again, then try once more.');
  return auth;
}

/** Makes the functions from the receipt verifiers that an entry point hands in, and the secrets they read. */
export function createFunctions(verifiers: Verifiers, secrets: string[] = []): Functions {
  initializeApp();
  setGlobalOptions({ region: FUNCTIONS_REGION, maxInstances: 10 });
  return {
    verifyPurchase: onCall({ secrets }, (request) => {
      const { uid } = callerOf(request);
      const { data } = requestSchema.safeParse(request.data);
      if (!data) throw refusal('invalid-argument', 'The store’s receipt couldn’t be read.');
      return verifyPurchase(uid, data, verifiers);
    }),
    deleteAccount: onCall({ timeoutSeconds: 540, memory: '512MiB' }, (request) => {
      const { uid, token } = callerOf(request);
      if (Date.now() / 1000 - token.auth_time > RECENT_SIGN_IN_SECONDS) {
        throw refusal('failed-precondition', 'Enter your password again to delete your account.');
      }
      return deleteAccount(uid);
    }),
  };
}
