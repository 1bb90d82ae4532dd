import { FUNCTIONS_REGION } from '@waft/core';
import { initializeApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import type { Backend } from '@/dependencies/Backend';
import { createFirebaseBackend } from '@/platform/firebase/createFirebaseBackend';
import { connectToEmulators } from './connectToEmulators';
import { EMULATOR_FIREBASE_OPTIONS } from './emulatorSettings';

/** Returns a backend for a browser or Node, where the phone's persistence does not exist. */
export function createEmulatorBackend(host: string, persistence: Persistence): Backend {
  const app = initializeApp(EMULATOR_FIREBASE_OPTIONS);
  const firebase = {
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
  connectToEmulators(firebase, host);
  return createFirebaseBackend(firebase);
}
