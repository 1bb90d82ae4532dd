import * as Location from 'expo-location';
import type {
  LocationPermission,
  LocationProvider,
  Position,
} from '@/dependencies/LocationProvider';

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  const isBlocked = response.status === Location.PermissionStatus.DENIED && !response.canAskAgain;
  return {
    status: isBlocked ? 'blocked' : response.status,
    isApproximate: response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse',
  };
}

function toPosition({ coords }: Location.LocationObject): Position {
  return { lat: coords.latitude, lon: coords.longitude, accuracyMeters: coords.accuracy };
}

export const deviceLocation: LocationProvider = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),

  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),

  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),

  // Below High, Android locates by Wi-Fi and cell towers, which fails without a connection.
  getCurrentPosition: async () =>
    toPosition(
      await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        // Declining Android's Location Accuracy dialog rejects without trying GPS.
        mayShowUserSettingsDialog: false,
      }),
    ),

  async getLastKnownPosition(maxAgeMs) {
    const location = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs });
    return location && toPosition(location);
  },
};
