function forbidWorkspaces(...names) {
  const alternatives = names.join('|');
  return {
    regex: `^(@waft/|(\\.\\./)+)(${alternatives})([-/]|$)`,
    message: 'Imports run one way: dev → app, functions → core.',
  };
}

function forbidAppDirectories(...names) {
  return {
    regex: `^(@/|(\\.\\./)+)(${names.join('|')})/`,
    message: 'Imports run one way: screens → components and hooks → stores and services → core.',
  };
}

function createConfig(directory, patterns) {
  return {
    files: [`${directory}/**/*.{js,ts,tsx}`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const APP_PATTERNS = [
  forbidWorkspaces('dev', 'functions'),
  {
    regex: '^(date-fns|date-fns/locale|@expo/vector-icons|@expo-google-fonts/inter)$',
    message: 'Metro bundles everything that this index exports. Import the single file.',
  },
];

const PORTABLE_APP_PATTERNS = [
  ...APP_PATTERNS,
  {
    regex: '^(@?firebase|react-native-(maps|view-shot)|expo-(file-system|location|sharing))(/|$)',
    message: 'Only app/src/platform imports this library. Use AppDependencies.',
  },
  {
    regex: '^(@/|(\\.\\.?/)+)platform/',
    message: 'Only an entry imports app/src/platform. Use AppDependencies.',
  },
];

/** The last config that matches a file replaces the earlier ones. */
const importConfigs = [
  createConfig('packages/core', [
    forbidWorkspaces('dev', 'app', 'functions'),
    {
      regex: '^@?(react|expo|firebase)',
      message: 'The core package is free of React and Firebase.',
    },
  ]),
  createConfig('functions', [forbidWorkspaces('dev', 'app')]),
  createConfig('app', APP_PATTERNS),
  createConfig('app/src', PORTABLE_APP_PATTERNS),
  createConfig('app/src/{components,hooks}', [
    ...PORTABLE_APP_PATTERNS,
    forbidAppDirectories('screens'),
  ]),
  createConfig('app/src/{content,dependencies,services,stores,theme,utils}', [
    ...PORTABLE_APP_PATTERNS,
    forbidAppDirectories('screens', 'navigation', 'components', 'hooks'),
  ]),
  createConfig('app/src/platform', [
    ...APP_PATTERNS,
    forbidAppDirectories('screens', 'navigation', 'components', 'hooks', 'stores', 'services'),
  ]),
];

module.exports = { importConfigs };
