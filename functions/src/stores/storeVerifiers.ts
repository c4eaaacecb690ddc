import { GoogleAuth } from 'google-auth-library';

import { appStoreVerifier } from './appStore';
import { googlePlayVerifier } from './googlePlay';
import type { Verifier, Verifiers } from './verifier';

const APP_STORE_ORIGINS = {
  Production: 'https://api.storekit.apple.com',
  Sandbox: 'https://api.storekit-sandbox.apple.com',
};
const GOOGLE_PLAY_ORIGIN = 'https://androidpublisher.googleapis.com';

/** A verifier for each store whose deployment settings are complete. */
export function storeVerifiers({
  APP_STORE_BUNDLE_ID: bundleId,
  APP_STORE_ISSUER_ID: issuerId,
  APP_STORE_KEY_ID: keyId,
  APP_STORE_PRIVATE_KEY: privateKey,
  APP_STORE_ENVIRONMENTS: environments,
  PLAY_PACKAGE_NAME: packageName,
}: Partial<Record<string, string>>): Verifiers {
  const verifiers = new Map<string, Verifier>();
  if (bundleId && issuerId && keyId && privateKey && environments) {
    const origins = new Map(
      Object.entries(APP_STORE_ORIGINS).filter(([name]) => environments.includes(name)),
    );
    verifiers.set('appStore', appStoreVerifier({ bundleId, issuerId, keyId, privateKey, origins }));
  }
  if (packageName) {
    // The functions' own service account, so there is no key to keep.
    const auth = new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });
    const accessToken = auth.getAccessToken.bind(auth);
    verifiers.set('googlePlay', googlePlayVerifier({ origin: GOOGLE_PLAY_ORIGIN, packageName, accessToken }));
  }
  return verifiers;
}
