import { copyFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { bundleFunctions } from '@waft/functions/scripts/bundleFunctions';
import deploymentConfig from '../../../firebase.json';
import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../common/emulatorSettings';
import { resolveRepositoryPath } from '../resolveRepositoryPath';

/**
 * Writes a Firebase project that runs the dev functions, and returns its directory.
 * Auth and Functions listen on `host`. Firestore always listens on loopback.
 */
export async function buildEmulatorProject(host: string): Promise<string> {
  const projectDirectory = resolveRepositoryPath('dev/functions/dist');
  const { rules } = deploymentConfig.firestore;
  const config = {
    firestore: { rules },
    functions: { source: 'functions', runtime: deploymentConfig.functions.runtime },
    emulators: {
      auth: { host, port: EMULATOR_PORTS.auth },
      functions: { host, port: EMULATOR_PORTS.functions },
      firestore: { host: LOOPBACK_HOST, port: EMULATOR_PORTS.firestore },
      ui: { enabled: false },
      // Each handler test file uses its own project id.
      singleProjectMode: false,
    },
  };

  await bundleFunctions(
    resolveRepositoryPath('dev/functions/src/index.ts'),
    path.join(projectDirectory, config.functions.source),
  );
  await copyFile(resolveRepositoryPath(rules), path.join(projectDirectory, rules));
  await writeFile(path.join(projectDirectory, 'firebase.json'), JSON.stringify(config, null, 2));
  return projectDirectory;
}
