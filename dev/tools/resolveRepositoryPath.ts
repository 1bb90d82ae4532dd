import path from 'node:path';

/** An absolute path is returned unchanged. */
export function resolveRepositoryPath(...segments: string[]): string {
  return path.resolve(__dirname, '../..', ...segments);
}
