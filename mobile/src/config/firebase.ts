type FirebaseSettings = { apiKey: string; projectId: string; appId: string };

/** Expo writes these into the bundle when it is built. Null when any is missing. */
export function firebaseSettings(): FirebaseSettings | null {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const appId = process.env.EXPO_PUBLIC_FIREBASE_APP_ID;
  return apiKey && projectId && appId ? { apiKey, projectId, appId } : null;
}
