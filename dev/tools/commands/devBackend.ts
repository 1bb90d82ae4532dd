import { startBackend } from '../backend/startBackend';
import { runScript, waitForStopSignal } from '../process/runScript';

runScript(async (supervisor) => {
  await startBackend(supervisor, { isSeeded: true, listensOnLan: true });
  await waitForStopSignal();
});
