import { constants } from 'node:os';
import { Supervisor } from './Supervisor';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const SIGNAL_EXIT_CODE_BASE = 128;

/**
 * Runs `main`. When it settles, a server exits or a stop signal arrives, this stops every child
 * process, waits for them and exits.
 */
export function runScript(main: (supervisor: Supervisor) => Promise<void>): void {
  const supervisor = new Supervisor(exitWithError);
  let isExiting = false;

  function exitWithCode(exitCode: number) {
    if (isExiting) return;
    isExiting = true;
    supervisor.interruptChildren();
    void supervisor.waitForChildren().then(() => process.exit(exitCode));
  }

  function exitWithError(error: unknown) {
    if (!isExiting) console.error(error instanceof Error ? error.message : error);
    exitWithCode(1);
  }

  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => exitWithCode(SIGNAL_EXIT_CODE_BASE + constants.signals[signal]));
  }
  // Covers an uncaught exception.
  process.on('exit', () => supervisor.interruptChildren());
  main(supervisor).then(() => exitWithCode(0), exitWithError);
}

/** Never settles, so that a script's servers run until `runScript` receives a stop signal. */
export function waitForStopSignal(): Promise<never> {
  return new Promise(() => undefined);
}
