import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

const networkListeners = new Set();
const appStateListeners = new Set();
const backListeners = new Set();
let isConnected = true;

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

beforeEach(() => {
  isConnected = true;
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  NetInfo.addEventListener.mockImplementation((listener) => {
    listener({ isConnected });
    return addListener(networkListeners, listener).remove;
  });
  AppState.addEventListener.mockImplementation((_type, listener) =>
    addListener(appStateListeners, listener),
  );
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_type, listener) => addListener(backListeners, listener));
});

export function isNetworkConnected() {
  return isConnected;
}

export async function setNetworkConnected(nextIsConnected) {
  isConnected = nextIsConnected;
  await act(async () => networkListeners.forEach((listener) => listener({ isConnected })));
}

export function setAppState(appState) {
  return act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

export async function returnFromBackground() {
  await setAppState('background');
  await setAppState('active');
}

/** Android calls the newest listener first, until one returns true. */
export function pressBackButton() {
  return act(async () => [...backListeners].reverse().some((listener) => listener()));
}
