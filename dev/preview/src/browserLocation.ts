import type {
  LocationPermission,
  LocationProvider,
  Position,
} from '@/dependencies/LocationProvider';

async function getPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  // Never `blocked`, for which the app opens the system settings. A page cannot open them.
  return { status: state === 'prompt' ? 'undetermined' : state, isApproximate: false };
}

function getCurrentPosition(): Promise<Position> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ lat: coords.latitude, lon: coords.longitude, accuracyMeters: coords.accuracy }),
      ({ message }) => reject(new Error(message)),
    );
  });
}

export const browserLocation: LocationProvider = {
  getPermission,
  // A browser shows its prompt on the first position request.
  requestPermission: () => getCurrentPosition().then(getPermission, getPermission),
  hasServicesEnabled: () => Promise.resolve(true),
  getCurrentPosition,
  getLastKnownPosition: () => Promise.resolve(null),
};
