import type { Entitlement, Receipt } from '@fairywren/common';
import { error as logError } from 'firebase-functions/logger';

import { refusal } from '../refusal';

export type VerifiedPurchase = {
  /** As the store has it now. */
  entitlement: Entitlement;
  /** When the store issued the receipt. */
  issuedAt: number;
  /** The earlier purchase that this one carries on from. */
  replacesId?: string;
};

export type Verifier = (token: Receipt['token']) => Promise<VerifiedPurchase>;

/** A receipt from any other store is refused. */
export type Verifiers = ReadonlyMap<Receipt['store'], Verifier>;

const TIMEOUT_MS = 10_000;
const UNKNOWN_PURCHASE = [400, 404, 410];

export function notRecognised(): never {
  throw refusal('permission-denied', 'The store doesn’t recognise that purchase.');
}

function unreachable(cause: unknown): never {
  logError('A store could not be asked', cause);
  throw refusal('unavailable', 'The store isn’t answering. Try again in a little while.');
}

/** Returns the body of the store's answer. A store in trouble never passes for a purchase that has ended. */
export async function askStore(
  method: 'GET' | 'POST',
  url: string,
  bearer: Promise<string | null | undefined>,
): Promise<string> {
  const headers = { Authorization: `Bearer ${await bearer.catch(unreachable)}` };
  const response = await fetch(url, { method, headers, signal: AbortSignal.timeout(TIMEOUT_MS) }).catch(
    unreachable,
  );
  const body = await response.text().catch(unreachable);
  if (UNKNOWN_PURCHASE.includes(response.status)) notRecognised();
  return response.ok ? body : unreachable(`${response.status} ${body}`);
}
