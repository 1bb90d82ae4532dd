const { createNativeProject } = require('./app/test/support/createNativeProject');

const NODE_ESM_PACKAGES = ['cheap-ruler', 'geokdbush', 'kdbush', 'p-timeout', 'tinyqueue'];

process.env.METADATA_SERVER_DETECTION = 'none';
// A zone with daylight saving time, so that local-time assertions hold on every machine.
process.env.TZ = 'America/Denver';

const nodeProject = {
  displayName: 'node',
  roots: ['<rootDir>/packages', '<rootDir>/functions', '<rootDir>/dev'],
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '\\.recordings\\.test\\.ts$'],
  modulePathIgnorePatterns: ['<rootDir>/(functions|dev/[^/]+)/dist/'],
  transform: { '\\.[jt]s$': '@swc/jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${NODE_ESM_PACKAGES.join('|')})/)`],
};

module.exports = {
  projects: [nodeProject, createNativeProject('ios'), createNativeProject('android')],
  testTimeout: 120_000,
};
