import type { Backend } from './Backend';
import type { LocationProvider } from './LocationProvider';
import type { MapComponents } from './MapComponents';
import type { SharingProvider } from './SharingProvider';

/** The argument that an entry point passes to `createApp`. */
export interface AppDependencies {
  backend: Backend;
  location: LocationProvider;
  map: MapComponents;
  sharing: SharingProvider;
  createUuid: () => string;
}
