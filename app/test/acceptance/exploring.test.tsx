import { screen, waitFor, within } from '@testing-library/react-native';
import { getDistanceMiles } from '@waft/core';
import MapView from 'react-native-maps';
import { createNeighbor, installOnEmulators } from '../support/emulators';
import { finishSnapshot, openShare, stubMapSnapshot } from '../support/shareActions';
import {
  findPin,
  listPinLabels,
  listPins,
  pressButton,
  pressControl,
  pressPin,
  searchPlace,
  submitReport,
} from '../support/userActions';

const ZIP_80216 = { lat: 39.7877, lon: -104.9611 };
const PITTSBURGH = { lat: 40.4406, lon: -79.9959 };
const LANDFILL_PIN_LABELS = [
  'Tumbleweed Mesa Landfill, Landfill',
  'Gopher Gulch Landfill, Landfill',
];

async function openZip80216() {
  await installOnEmulators({ position: null });
  await searchPlace('80216', 'Denver, CO 80216, ZIP code');
  await findPin('Jackalope Flats Refinery, Refinery');
}

function listFacilityPinLabels() {
  return listPinLabels().filter(
    (label) => !/Superfund site|Brownfield|contaminated sites/.test(label),
  );
}

async function filterAddressToLandfills() {
  const phone = await installOnEmulators({ position: null });
  await searchPlace('4600 humboldt st, denver co', '4600 Humboldt St, Denver, CO 80216, Address');
  await findPin('Jackalope Flats Refinery, Refinery');
  await pressButton('Filters');
  await pressButton('Clear all');
  await pressControl('checkbox', 'Landfill');
  await pressButton('Show 2 facilities');
  return phone;
}

describe('acceptance check 1: searching 80216 with location denied', () => {
  test('centers the map on the ZIP', async () => {
    const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera');

    await openZip80216();

    const [{ center }] = animateCamera.mock.lastCall;
    expect(center).toEqual({ latitude: 39.789, longitude: -104.961 });
  });

  test('shows facility pins within 5 miles', async () => {
    await openZip80216();

    const distancesMiles = listPins().map((pin) => getDistanceMiles(ZIP_80216, pin));
    expect(listFacilityPinLabels()).toHaveLength(20);
    expect(Math.max(...distancesMiles)).toBeLessThan(5);
  });
});

describe('acceptance check 2: filtering to landfills', () => {
  test('leaves only landfill pins', async () => {
    await filterAddressToLandfills();

    expect(listFacilityPinLabels()).toEqual(LANDFILL_PIN_LABELS);
  });

  test('survives a restart', async () => {
    const phone = await filterAddressToLandfills();

    await phone.relaunch();

    await waitFor(() => expect(listFacilityPinLabels()).toEqual(LANDFILL_PIN_LABELS));
  });
});

test('acceptance check 11: a Superfund pin shows its type, status and note', async () => {
  await openZip80216();

  await pressPin('Rusty Lantern Smelter, Superfund site');

  expect(await screen.findByText(/^Superfund site · /)).toBeOnTheScreen();
  expect(screen.getByText(/National Priorities List/)).toBeOnTheScreen();
  expect(screen.getByText(/not an odor indicator/)).toBeOnTheScreen();
});

describe('acceptance check 12: Share', () => {
  beforeEach(() => void stubMapSnapshot());

  test('lists the place, facilities, wind, AQI and own reports only', async () => {
    const submitAsNeighbor = await createNeighbor();
    await submitAsNeighbor({ ...PITTSBURGH, smellType: 'sewage' });
    await installOnEmulators({ position: PITTSBURGH });
    await submitReport('Coffee', 'near bus stop');
    await screen.findAllByRole('button', { name: /^Sewage, Unpleasant/ });

    await openShare();

    const image = within(screen.getByTestId('share-image'));
    expect(await image.findByText('Near Pittsburgh, PA')).toBeOnTheScreen();
    expect(image.getByText('Crooked Incline Brewing')).toBeOnTheScreen();
    expect(image.getByText(/mph$|^Calm$/)).toBeOnTheScreen();
    expect(image.getByText(/^AQI \d+/)).toBeOnTheScreen();
    expect(image.getByText('Coffee')).toBeOnTheScreen();
    expect(image.queryByText(/Sewage|near bus stop/)).toBeNull();
  });

  test('opens the share sheet with the image', async () => {
    const phone = await installOnEmulators({ position: PITTSBURGH });
    await openShare();
    await finishSnapshot();

    await pressButton('Share image');

    await waitFor(() => expect(phone.sharing.shareViewImage).toHaveBeenCalledTimes(1));
  });
});
