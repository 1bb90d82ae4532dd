import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import type { BundleSummary } from './findBundleViolations';

export const PLATFORMS = ['ios', 'android'] as const;

const EXPORT_DIRECTORY = path.resolve(__dirname, '../dist');
const FONT_EXTENSIONS = ['ttf', 'otf'];

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({
  sources: z.array(z.string()),
  sourcesContent: z.array(z.string().nullable()),
});
const assetMapSchema = z.record(z.string(), z.object({ name: z.string(), type: z.string() }));

function readExportedJson(filePath: string): unknown {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, filePath), 'utf8'));
}

/** Reads the output of `expo export --source-maps --dump-assetmap`. */
export function readBundleSummary(platform: (typeof PLATFORMS)[number]): BundleSummary {
  const { bundle } = metadataSchema.parse(readExportedJson('metadata.json')).fileMetadata[platform];
  const assets = Object.values(assetMapSchema.parse(readExportedJson('assetmap.json')));
  const { sources, sourcesContent } = sourceMapSchema.parse(readExportedJson(`${bundle}.map`));
  const stylesIndex = sources.indexOf(
    `/node_modules/react-native-css-interop/.cache/${platform}.js`,
  );
  return {
    sizeBytes: statSync(path.join(EXPORT_DIRECTORY, bundle)).size,
    sourcePaths: sources,
    hasStyles: Boolean(sourcesContent[stylesIndex]),
    fontNames: assets.filter(({ type }) => FONT_EXTENSIONS.includes(type)).map(({ name }) => name),
  };
}
