import { inMemoryPersistence } from 'firebase/auth';
import { createEmulatorBackend } from '../../common/createEmulatorBackend';
import { LOOPBACK_HOST } from '../../common/emulatorSettings';

const COORDINATES = { lat: 39.789, lon: -104.961 };

/**
 * Starts the functions process, loads the gazetteer and opens the Firestore connection, which
 * together can exceed the app's request timeout. None of these calls reaches a public source.
 */
export async function warmUpFunctions(): Promise<void> {
  const backend = createEmulatorBackend(LOOPBACK_HOST, inMemoryPersistence);
  await backend.signIn();
  await backend.call('listReports', { ...COORDINATES, radiusMiles: 2 });
  await backend.call('geocode', { query: 'Denver' });
  await backend.call('reverseGeocode', COORDINATES);
  await backend.signOut();
}
