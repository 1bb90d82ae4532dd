import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { LOOPBACK_HOST } from '../../common/emulatorSettings';
import type { Supervisor } from '../process/Supervisor';
import { resolveRepositoryPath } from '../resolveRepositoryPath';
import { createExpoCommand } from './createExpoCommand';

const PORT = 8083;

/** Exports the preview, serves it until the script exits, and returns its URL. */
export async function serveExportedPreview(supervisor: Supervisor): Promise<string> {
  await supervisor.runCommand(createExpoCommand('dev/preview', ['export', '--platform=web']));
  const server = createServer(sirv(resolveRepositoryPath('dev/preview/dist')));
  await once(server.listen(PORT, LOOPBACK_HOST), 'listening');
  return `http://${LOOPBACK_HOST}:${PORT}`;
}
