import { cp, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json';

const GENERATED_DIRECTORY = path.resolve(__dirname, '../generated');
/** The Functions runtime loads these from node_modules. Every other package is bundled. */
const RUNTIME_DEPENDENCIES = {
  'firebase-admin': manifest.dependencies['firebase-admin'],
  'firebase-functions': manifest.dependencies['firebase-functions'],
};

/** Writes a functions directory that names no workspace package, as `firebase deploy` requires. */
export async function bundleFunctions(entryPath: string, outputDirectory: string): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await build({
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(RUNTIME_DEPENDENCIES),
  });
  await cp(GENERATED_DIRECTORY, path.join(outputDirectory, 'generated'), { recursive: true });
  const outputManifest = {
    name: 'waft-functions',
    version: manifest.version,
    private: true,
    main: 'index.js',
    dependencies: RUNTIME_DEPENDENCIES,
  };
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(outputManifest, null, 2),
  );
}
