import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { EMULATOR_ENVIRONMENT } from '../backend/emulatorEnvironment';
import { runScript } from '../process/runScript';
import { resolveRepositoryPath } from '../resolveRepositoryPath';

// Outside the repository, as after `firebase deploy`, no workspace package can be resolved.
runScript(async (supervisor) => {
  const directory = await mkdtemp(path.join(tmpdir(), 'waft-functions-'));
  try {
    await cp(resolveRepositoryPath('functions/dist'), directory, { recursive: true });
    await supervisor.runCommand({
      file: 'npm',
      args: ['install', '--no-audit', '--no-fund'],
      directory,
    });
    await supervisor.runCommand({
      file: 'node',
      args: [resolveRepositoryPath('dev/tools/release/callBuiltGeocode.js')],
      directory,
      env: { ...EMULATOR_ENVIRONMENT, CONTACT_ADDRESS: 'build-check@example.com' },
    });
  } finally {
    await rm(directory, { recursive: true });
  }
});
