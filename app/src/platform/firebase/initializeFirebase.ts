import AsyncStorage from '@react-native-async-storage/async-storage';
import { FUNCTIONS_REGION } from '@waft/core';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import type { FirebaseServices } from './createFirebaseBackend';
import { treatAuthFaultsAsNetworkErrors } from './treatAuthFaultsAsNetworkErrors';

/** The user is persisted under an AsyncStorage key made of `options.apiKey` and `appName`. */
export function initializeFirebase(options: FirebaseOptions, appName?: string): FirebaseServices {
  // The Auth SDK has no option for a custom fetch.
  globalThis.fetch = treatAuthFaultsAsNetworkErrors(globalThis.fetch);
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
