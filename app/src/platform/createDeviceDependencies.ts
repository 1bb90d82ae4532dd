import { randomUUID } from 'expo-crypto';
import type { AppDependencies } from '@/dependencies/AppDependencies';
import { deviceLocation } from './deviceLocation';
import { deviceSharing } from './deviceSharing';
import { createFirebaseBackend, type FirebaseServices } from './firebase/createFirebaseBackend';
import { GoogleMapCircle } from './map/GoogleMapCircle';
import { GoogleMapMarker } from './map/GoogleMapMarker';
import { GoogleMapSurface } from './map/GoogleMapSurface';

export function createDeviceDependencies(firebase: FirebaseServices): AppDependencies {
  return {
    backend: createFirebaseBackend(firebase),
    location: deviceLocation,
    map: { Surface: GoogleMapSurface, Marker: GoogleMapMarker, Circle: GoogleMapCircle },
    sharing: deviceSharing,
    createUuid: randomUUID,
  };
}
