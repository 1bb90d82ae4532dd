import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { LOOPBACK_HOST } from '../../common/emulatorSettings';
import { startBackend } from '../backend/startBackend';
import { createExpoCommand } from '../expo/createExpoCommand';
import { runScript, waitForStopSignal } from '../process/runScript';
import type { Server } from '../process/Supervisor';

const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;

const { live: usesLiveSources } = parseArgs({
  options: { live: { type: 'boolean', default: false } },
}).values;

function createMetroServer(name: 'phone' | 'preview', port: number): Server {
  return {
    ...createExpoCommand(`dev/${name}`, ['start', `--port=${port}`], {
      EXPO_PUBLIC_LIVE_SOURCES: String(usesLiveSources),
    }),
    name,
    readyPattern: /Waiting on /,
    ignoredPatterns: [
      /^(Networking has been disabled|Starting|Skipping|Logs for your project)/,
      // Warnings about images in Leaflet's stylesheet that the preview does not use
      /^\| /,
    ],
  };
}

function getPhoneUrls(): string[] {
  const lanHosts = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return (lanHosts.length > 0 ? lanHosts : [LOOPBACK_HOST]).map(
    (host) => `http://${host}:${PHONE_PORT}`,
  );
}

runScript(async (supervisor) => {
  await Promise.all([
    startBackend(supervisor, { isSeeded: !usesLiveSources, usesLiveSources, listensOnLan: true }),
    supervisor.startServer(createMetroServer('phone', PHONE_PORT)),
    supervisor.startServer(createMetroServer('preview', PREVIEW_PORT)),
  ]);
  console.log(`
Waft is running with ${usesLiveSources ? 'live sources' : 'sample data. Search for 80216, Pittsburgh or Houston'}.

  Browser  Open http://${LOOPBACK_HOST}:${PREVIEW_PORT} in a phone-sized window.
  Phone    In the development build, enter ${getPhoneUrls().join(' or ')}.
           To make that build, see docs/running-on-a-phone.md.

Press Ctrl-C to stop.
`);
  await waitForStopSignal();
});
