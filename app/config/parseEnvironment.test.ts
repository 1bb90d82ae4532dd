import { parseEnvironment } from './parseEnvironment';

const VARIABLES = {
  FIREBASE_API_KEY: 'fake-firebase-key',
  FIREBASE_PROJECT_ID: 'fake-project',
  FIREBASE_APP_ID: '1:0:web:fake',
  GOOGLE_MAPS_IOS_API_KEY: 'fake-ios-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'fake-android-key',
};

test('returns only the build variables', () => {
  expect(parseEnvironment({ ...VARIABLES, PATH: '/bin' })).toEqual(VARIABLES);
});

test.each(Object.keys(VARIABLES))('names %s when it is not set', (name) => {
  expect(() => parseEnvironment({ ...VARIABLES, [name]: undefined })).toThrow(name);
});

test.each([
  ['FIREBASE_API_KEY', ''],
  ['FIREBASE_PROJECT_ID', 'My Project'],
  ['FIREBASE_APP_ID', '1:0:android:fake'],
])('names %s when it is %j', (name, value) => {
  expect(() => parseEnvironment({ ...VARIABLES, [name]: value })).toThrow(name);
});
