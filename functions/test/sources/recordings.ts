import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** An absolute path, set by jest.recordings.config.js. */
export const RECORDINGS_DIRECTORY = process.env.RECORDINGS_DIRECTORY;

export function readRecordedText(relativePath) {
  return readFileSync(join(RECORDINGS_DIRECTORY, relativePath), 'utf8');
}

export function readRecordedJson(relativePath) {
  return JSON.parse(readRecordedText(relativePath));
}
