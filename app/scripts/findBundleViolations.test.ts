import { findBundleViolations } from './findBundleViolations';

const BUNDLE = {
  sizeBytes: 6_000_000,
  sourcePaths: ['/app/index.ts', '/node_modules/react-native/index.js'],
  fontNames: ['Inter_400Regular', 'Ionicons'],
  hasStyles: true,
};

test('accepts a release bundle', () => {
  expect(findBundleViolations(BUNDLE)).toEqual([]);
});

test.each([
  '/dev/common/emulatorSettings.ts',
  '/node_modules/leaflet/dist/leaflet-src.js',
  '/node_modules/expo-dev-client/build/DevClient.js',
])('reports the source %s', (sourcePath) => {
  const bundle = { ...BUNDLE, sourcePaths: [...BUNDLE.sourcePaths, sourcePath] };

  expect(findBundleViolations(bundle)).toEqual([expect.stringContaining(sourcePath)]);
});

test.each([
  ['an unused font', { fontNames: ['FontAwesome'] }, 'FontAwesome'],
  ['missing styles', { hasStyles: false }, 'NativeWind'],
  ['a size above 6 MB', { sizeBytes: 6_000_001 }, '6000001'],
  ['source paths in another format', { sourcePaths: ['index.ts'] }, '/app/index.ts'],
])('reports %s', (_violation, overrides, expectedText) => {
  expect(findBundleViolations({ ...BUNDLE, ...overrides })).toEqual([
    expect.stringContaining(expectedText),
  ]);
});
