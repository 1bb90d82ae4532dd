import * as Location from 'expo-location';
import { deviceLocation } from './deviceLocation';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

test.each([
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'denied', canAskAgain: true }, 'denied'],
  [{ status: 'denied', canAskAgain: false }, 'blocked'],
])('the permission response %j has the status %s', async (response, expectedStatus) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect((await deviceLocation.getPermission()).status).toBe(expectedStatus);
});

test.each([
  [{ ios: { accuracy: 'full' } }, false],
  [{ ios: { accuracy: 'reduced' } }, true],
  [{ android: { accuracy: 'fine' } }, false],
  [{ android: { accuracy: 'coarse' } }, true],
])('for the granted permission %j, isApproximate is %s', async (details, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', ...details });

  expect((await deviceLocation.getPermission()).isApproximate).toBe(expected);
});

test('returns the current position with its accuracy', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 40, longitude: -105, accuracy: 12 },
  });

  expect(await deviceLocation.getCurrentPosition()).toEqual({
    lat: 40,
    lon: -105,
    accuracyMeters: 12,
  });
});

test('returns null when there is no last known position', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);

  expect(await deviceLocation.getLastKnownPosition(60_000)).toBeNull();
});
