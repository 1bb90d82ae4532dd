import { fireEvent, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';
import { pressButton, waitForMap } from './userActions';

export function stubMapSnapshot() {
  return jest.spyOn(MapView.prototype, 'takeSnapshot').mockResolvedValue('c25hcHNob3Q=');
}

export async function openShare() {
  await pressButton('Share');
  await waitForMap('share-map');
}

export async function loadShareMapTiles() {
  fireEvent(await screen.findByTestId('share-map'), 'mapLoaded', { nativeEvent: {} });
}

export async function finishSnapshot() {
  await loadShareMapTiles();
  fireEvent(await screen.findByLabelText('Map of the area'), 'load');
}
