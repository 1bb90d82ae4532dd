import { screen, within } from '@testing-library/react-native';
import { buildFacility, buildReport, CENTER } from '../support/factories';
import { SOURCE_FAILURE } from '../support/FakeBackend';
import { installOnFakeBackend } from '../support/installOnFakeBackend';
import {
  finishSnapshot,
  loadShareMapTiles,
  openShare,
  stubMapSnapshot,
} from '../support/shareActions';
import {
  advanceTime,
  listPinLabels,
  pressButton,
  searchPlace,
  submitReport,
} from '../support/userActions';

const HOME_ADDRESS = {
  id: 'address',
  kind: 'address',
  label: '4600 Humboldt St, Denver, CO 80216',
  localityLabel: 'Denver, CO 80216',
  lat: CENTER.lat + 0.0012,
  lon: CENTER.lon - 0.0009,
};

beforeEach(() => void stubMapSnapshot());

function getImage() {
  return within(screen.getByTestId('share-image'));
}

async function shareHomeAddress() {
  await installOnFakeBackend({
    geocode: () => ({ places: [HOME_ADDRESS], addressSearchUnavailable: false }),
  });
  await searchPlace('4600 Humboldt St', /Address$/);
  await openShare();
}

test('the map gets facilities and own reports, and no other contributor’s report', async () => {
  await installOnFakeBackend({
    facilities: [buildFacility()],
    reports: [buildReport(), buildReport({ milesEast: 3 })],
  });
  await submitReport('Coffee');

  await openShare();

  expect(listPinLabels('share-map').sort()).toEqual([
    'Coffee, pleasant smell',
    'Sample Refinery, Refinery',
  ]);
});

test('the map is centered on the rounded point', async () => {
  await shareHomeAddress();

  expect(screen.getByTestId('share-map').props.initialCamera.center).toEqual({
    latitude: CENTER.lat,
    longitude: CENTER.lon,
  });
});

test('the map has no location dot', async () => {
  await shareHomeAddress();

  expect(screen.getByTestId('share-map').props.showsUserLocation).toBe(false);
});

test('an address is named by its town and ZIP', async () => {
  await shareHomeAddress();

  expect(await getImage().findByText('Denver, CO 80216')).toBeOnTheScreen();
  expect(getImage().queryByText(/Humboldt/)).toBeNull();
});

test('lists at most 8 facilities', async () => {
  await installOnFakeBackend({ facilities: Array.from({ length: 11 }, () => buildFacility()) });

  await openShare();

  expect(getImage().getAllByText('Sample Refinery')).toHaveLength(8);
  expect(getImage().getByText('and 3 more')).toBeOnTheScreen();
});

test('a failed layer reads as unavailable, not as empty', async () => {
  await installOnFakeBackend({ listFacilities: () => SOURCE_FAILURE });

  await openShare();

  expect(getImage().getByText('Facilities unavailable')).toBeOnTheScreen();
});

test('a map that never loads cannot be shared', async () => {
  await installOnFakeBackend();
  await openShare();

  await advanceTime(12_000);

  expect(screen.getByText('The map didn’t load')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share image' })).toBeDisabled();
});

test('a failed snapshot can be retried', async () => {
  stubMapSnapshot().mockRejectedValueOnce(new Error('Failed to generate bitmap'));
  await installOnFakeBackend();
  await openShare();
  await loadShareMapTiles();

  await pressButton('Try again');
  await finishSnapshot();

  expect(screen.getByRole('button', { name: 'Share image' })).toBeEnabled();
});
