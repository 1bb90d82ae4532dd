import './global.css';
import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import { createDevApp } from '../common/createDevApp';
import { createEmulatorBackend } from '../common/createEmulatorBackend';
import { LOOPBACK_HOST } from '../common/emulatorSettings';
import { browserLocation } from './src/browserLocation';
import { fakeSharing } from './src/fakeSharing';
import { FakeMapCircle } from './src/map/FakeMapCircle';
import { FakeMapMarker } from './src/map/FakeMapMarker';
import { FakeMapSurface } from './src/map/FakeMapSurface';

registerRootComponent(
  createDevApp({
    backend: createEmulatorBackend(LOOPBACK_HOST, browserLocalPersistence),
    location: browserLocation,
    map: { Surface: FakeMapSurface, Marker: FakeMapMarker, Circle: FakeMapCircle },
    sharing: fakeSharing,
    createUuid: () => crypto.randomUUID(),
  }),
);
