import { CENTER } from './factories';
import { FakeBackend } from './FakeBackend';
import { TestPhone } from './TestPhone';
import { advanceTime } from './userActions';

/** 12:00 PM in the time zone that the Jest configuration sets. */
const NOW = new Date('2027-01-09T19:00:00Z');
const INITIAL_LOAD_MS = 50;

beforeEach(() => jest.useFakeTimers({ now: NOW }));

/** Installs the app under fake timers. The remaining options configure the `FakeBackend`. */
export async function installOnFakeBackend({ position = CENTER, ...backendOptions } = {}) {
  const backend = new FakeBackend(backendOptions);
  const phone = await new TestPhone({ connectBackend: () => backend, position }).install();
  await advanceTime(INITIAL_LOAD_MS);
  return { phone, backend };
}
