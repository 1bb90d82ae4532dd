import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, render } from '@testing-library/react-native';
import { createApp } from '@/App';
import { GoogleMapCircle } from '@/platform/map/GoogleMapCircle';
import { GoogleMapMarker } from '@/platform/map/GoogleMapMarker';
import { GoogleMapSurface } from '@/platform/map/GoogleMapSurface';
import { isNetworkConnected } from './systemState';
import { pressButton, waitForMap } from './userActions';

let stopRunningApp = null;

afterEach(() => stopRunningApp?.());

function createStubLocation(position) {
  let status = 'undetermined';
  return {
    getPermission: jest.fn(async () => ({ status, isApproximate: false })),
    requestPermission: jest.fn(async () => {
      status = position ? 'granted' : 'denied';
      return { status, isApproximate: false };
    }),
    hasServicesEnabled: jest.fn(async () => true),
    getCurrentPosition: jest.fn(async () => ({ ...position, accuracyMeters: 10 })),
    getLastKnownPosition: jest.fn(async () => null),
  };
}

/**
 * A phone with its own storage, running the app with the real map components. One phone runs at
 * a time: launching one stops the other. Without `position`, its user denies location.
 */
export class TestPhone {
  storageEntries = [];
  map = { Surface: GoogleMapSurface, Marker: GoogleMapMarker, Circle: GoogleMapCircle };
  sharing = {
    deleteSharedFiles: jest.fn(),
    shareViewImage: jest.fn(async () => {}),
    shareCsvFile: jest.fn(async () => {}),
  };

  constructor({ connectBackend, position }) {
    this.connectBackend = connectBackend;
    this.location = createStubLocation(position);
  }

  async startProcess() {
    await stopRunningApp?.();
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(this.storageEntries);

    const backend = this.connectBackend();
    let isRunning = true;
    // A stopped app gets no response, so it cannot write to the next phone's storage.
    const callBackend = async (name, request) => {
      if (!isRunning || !isNetworkConnected()) throw new Error('Network request failed');
      const response = await backend.call(name, request);
      if (!isRunning) throw new Error('The app has stopped.');
      return response;
    };
    stopRunningApp = async () => {
      stopRunningApp = null;
      isRunning = false;
      await act(async () => cleanup());
      await backend.disconnect?.();
      this.storageEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    };

    const App = createApp({
      backend: {
        signIn: () => backend.signIn(),
        signOut: () => backend.signOut(),
        call: callBackend,
      },
      location: this.location,
      map: this.map,
      sharing: this.sharing,
      createUuid: randomUUID,
    });
    render(<App />);
  }

  /** Launches a fresh install and continues to the map. */
  async install() {
    await this.startProcess();
    await pressButton('Continue');
    await waitForMap();
    return this;
  }

  async relaunch() {
    await this.startProcess();
    await waitForMap();
  }
}
