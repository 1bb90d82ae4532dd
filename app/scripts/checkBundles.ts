import { findBundleViolations } from './findBundleViolations';
import { PLATFORMS, readBundleSummary } from './readBundleSummary';

const BYTES_PER_MB = 1_000_000;

for (const platform of PLATFORMS) {
  const bundle = readBundleSummary(platform);
  const sizeMb = (bundle.sizeBytes / BYTES_PER_MB).toFixed(2);
  console.log(
    `${platform}: ${sizeMb} MB, ${bundle.sourcePaths.length} modules, ${bundle.fontNames.length} fonts`,
  );

  for (const violation of findBundleViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
