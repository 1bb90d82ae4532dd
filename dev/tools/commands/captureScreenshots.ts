import { parseArgs } from 'node:util';
import { startBackend } from '../backend/startBackend';
import { serveExportedPreview } from '../expo/serveExportedPreview';
import { runScript } from '../process/runScript';
import { captureScenarios } from '../screenshots/captureScenarios';

const { positionals: nameFilters } = parseArgs({ allowPositionals: true });

runScript(async (supervisor) => {
  const [previewUrl] = await Promise.all([
    serveExportedPreview(supervisor),
    startBackend(supervisor, { isSeeded: true }),
  ]);
  await captureScenarios(previewUrl, nameFilters);
});
