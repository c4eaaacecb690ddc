import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';

// Firebase's native build exports this, and its typings leave it out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** Keeps her signed in between runs on a phone. */
export function phonePersistence(): Persistence {
  return getReactNativePersistence(AsyncStorage);
}
