import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

/** An error that the app shows her. The reason travels in `details`, which no other failure fills. */
export function refusal(code: FunctionsErrorCode, reason: string): HttpsError {
  return new HttpsError(code, reason, reason);
}
