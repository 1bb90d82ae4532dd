const path = require('node:path');

const APP_DIRECTORY = path.resolve(__dirname, '../..');
const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  '@gorhom',
  'firebase',
  '@firebase',
  'supercluster',
  'kdbush',
  'p-timeout',
  'react-error-boundary',
];

/** Returns a Jest project that renders the app with the jest-expo preset of `platform`. */
function createNativeProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform['\\.[jt]sx?$'];
  const transform = [
    transformer,
    { ...babelOptions, configFile: path.join(APP_DIRECTORY, 'babel.config.js') },
  ];
  return {
    displayName: platform,
    rootDir: APP_DIRECTORY,
    preset: `jest-expo/${platform}`,
    testEnvironment: path.join(__dirname, 'NativeEnvironment.js'),
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    // A test that renders nothing (.ts) gives the same result on both presets.
    testMatch:
      platform === 'ios' ? ['**/*.test.ts?(x)', '!**/*.android.test.tsx'] : ['**/*.test.tsx'],
    setupFilesAfterEnv: [
      path.join(__dirname, 'setUpNativeModules.js'),
      path.join(__dirname, 'failOnConsoleProblems.js'),
    ],
    transform: { '\\.[jt]sx?$': transform, '\\.mjs$': transform },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = { createNativeProject };
