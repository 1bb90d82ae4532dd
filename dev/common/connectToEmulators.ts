import { connectAuthEmulator } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseServices } from '@/platform/firebase/createFirebaseBackend';
import { EMULATOR_PORTS } from './emulatorSettings';

/** Call synchronously after initializing Auth, before it sends its first request. */
export function connectToEmulators({ auth, functions }: FirebaseServices, host: string): void {
  connectAuthEmulator(auth, `http://${host}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(functions, host, EMULATOR_PORTS.functions);
}
