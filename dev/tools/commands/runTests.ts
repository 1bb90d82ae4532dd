import { EMULATOR_ENVIRONMENT } from '../backend/emulatorEnvironment';
import { startBackend } from '../backend/startBackend';
import { runScript } from '../process/runScript';

// The tests assert on the invented source data.
delete process.env.RECORDINGS_DIRECTORY;

runScript(async (supervisor) => {
  await startBackend(supervisor, { isSeeded: false });
  await supervisor.runCommand({
    file: 'jest',
    args: process.argv.slice(2),
    env: EMULATOR_ENVIRONMENT,
  });
});
