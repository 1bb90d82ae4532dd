const js = require('@eslint/js');
const jest = require('eslint-plugin-jest');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');
const { hermesRules } = require('./dev/tools/lint/hermesRules');
const { importConfigs } = require('./dev/tools/lint/importConfigs');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**/*.{js,ts,tsx}'];

module.exports = defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/ios/', '**/android/', 'functions/generated/']),
  { linterOptions: { noInlineConfig: true } },
  js.configs.recommended,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'tsconfig.expo.json'],
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}', 'dev/{common,phone,preview}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  { files: ['{app,packages/core}/src/**/*.{ts,tsx}'], ignores: TEST_FILES, rules: hermesRules },
  { ignores: TEST_FILES, extends: importConfigs },
  {
    files: TEST_FILES,
    extends: [typescript.configs.disableTypeChecked, jest.configs['flat/recommended']],
  },
);
