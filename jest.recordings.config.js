const { existsSync } = require('node:fs');
const path = require('node:path');
const { projects, testTimeout } = require('./jest.config');

const { RECORDINGS_DIRECTORY } = process.env;
const USAGE =
  'Set it to the directory that contains epa/ and weather-geocoding/, ' +
  'as an absolute path or relative to the repository root.';

if (!RECORDINGS_DIRECTORY) throw new Error(`RECORDINGS_DIRECTORY is not set. ${USAGE}`);

const recordingsDirectory = path.resolve(__dirname, RECORDINGS_DIRECTORY);
if (!existsSync(path.join(recordingsDirectory, 'epa'))) {
  throw new Error(`RECORDINGS_DIRECTORY ${recordingsDirectory} has no recordings. ${USAGE}`);
}
process.env.RECORDINGS_DIRECTORY = recordingsDirectory;

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'node'),
  displayName: 'recordings',
  testMatch: ['**/*.recordings.test.ts'],
  testPathIgnorePatterns: ['/node_modules/'],
  testTimeout,
};
