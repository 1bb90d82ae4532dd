import {
  EMULATOR_FIREBASE_OPTIONS,
  EMULATOR_PORTS,
  LOOPBACK_HOST,
} from '../../common/emulatorSettings';
import type { Supervisor } from '../process/Supervisor';
import { resolveRepositoryPath } from '../resolveRepositoryPath';
import { buildEmulatorProject } from './buildEmulatorProject';
import { seedReports } from './seedReports';
import { warmUpFunctions } from './warmUpFunctions';

const ALL_INTERFACES_HOST = '0.0.0.0';
const IGNORED_OUTPUT_PATTERNS = [
  // Progress lines and the table of ports
  /^[i✔] |^[┌│├└]|^Serving at port|Emulator Hub host|Other reserved ports|^Issues\?/,
  // Notices about settings that are deliberate
  /in debug mode|Debugger listening|docs\/inspector|Emulator UI is not starting/,
  // An entry that every request logs
  /Callable request verification passed/,
];

export interface BackendOptions {
  isSeeded: boolean;
  /** Calls the real public sources instead of the fake ones. */
  usesLiveSources?: boolean;
  /** Lets a phone on the local network reach Auth and Functions. */
  listensOnLan?: boolean;
}

/** Builds the dev functions, starts the emulators and resolves when they are warm. */
export async function startBackend(
  supervisor: Supervisor,
  { isSeeded, usesLiveSources = false, listensOnLan = false }: BackendOptions,
): Promise<void> {
  const { projectId } = EMULATOR_FIREBASE_OPTIONS;
  const { RECORDINGS_DIRECTORY } = process.env;
  // --inspect-functions runs all calls in sequence in one process, which starts far faster than
  // a process per call. With live sources, one slow call would delay all the others.
  const modeArgs = usesLiveSources ? [] : ['--inspect-functions'];

  console.log('Starting the backend…');
  await supervisor.runCommand({
    file: 'npm',
    args: ['run', '--silent', 'generate:gazetteer', '--workspace=functions'],
  });
  await supervisor.startServer({
    name: 'firebase',
    file: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,functions,firestore',
      `--project=${projectId}`,
      ...modeArgs,
    ],
    directory: await buildEmulatorProject(listensOnLan ? ALL_INTERFACES_HOST : LOOPBACK_HOST),
    env: {
      METADATA_SERVER_DETECTION: 'none',
      LIVE_SOURCES: String(usesLiveSources),
      RECORDINGS_DIRECTORY: RECORDINGS_DIRECTORY
        ? resolveRepositoryPath(RECORDINGS_DIRECTORY)
        : undefined,
      // The default of 10 s is too short to load the functions on a busy machine.
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      NO_COLOR: '1',
      NO_UPDATE_NOTIFIER: '1',
    },
    readyPattern: /All emulators ready/,
    ignoredPatterns: IGNORED_OUTPUT_PATTERNS,
  });
  await warmUpFunctions();
  if (isSeeded) await seedReports();

  const { auth, functions, firestore } = EMULATOR_PORTS;
  console.log(
    `Backend ready: project ${projectId}, auth ${auth}, functions ${functions}, Firestore ${firestore}.`,
  );
}
