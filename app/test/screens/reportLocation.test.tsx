import { fireEvent, screen } from '@testing-library/react-native';
import { roundCoordinates } from '@waft/core';
import { Linking } from 'react-native';
import { LOCATION_TIMEOUT_MS } from '@/services/location.service';
import { CENTER, getPointEast } from '../support/factories';
import { hangForever } from '../support/FakeBackend';
import { installOnFakeBackend } from '../support/installOnFakeBackend';
import { returnFromBackground } from '../support/systemState';
import {
  advanceTime,
  longPressMap,
  openReportForm,
  pressButton,
  pressControl,
  searchPlace,
  submitForm,
  submitReport,
} from '../support/userActions';

const PLACED_POINT = getPointEast(2);

function delayNextFix(phone) {
  const position = { ...PLACED_POINT, accuracyMeters: 10 };
  phone.location.getCurrentPosition.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 3000, position)),
  );
}

test('a fresh position is used after travelling with the form in the background', async () => {
  const { phone, backend } = await installOnFakeBackend();
  await openReportForm('Smoke');
  await screen.findByText('Near Denver, CO');
  phone.location.getCurrentPosition.mockResolvedValue({ ...PLACED_POINT, accuracyMeters: 10 });
  backend.handlers.reverseGeocode = () => ({ isInCoverage: true, label: 'Aurora, CO' });

  await returnFromBackground();
  await screen.findByText('Near Aurora, CO');
  await submitForm();

  expect(backend.listRequests('submitReport')).toMatchObject([roundCoordinates(PLACED_POINT)]);
});

test('Submit waits for a slow fix instead of using the previous one', async () => {
  const { phone, backend } = await installOnFakeBackend();
  await submitReport('Smoke');
  delayNextFix(phone);

  await submitReport('Fuel');

  expect(backend.listRequests('submitReport')[1]).toMatchObject(roundCoordinates(PLACED_POINT));
});

test.each([
  ['never resolves', hangForever],
  ['is approximate', async () => ({ ...CENTER, accuracyMeters: 3000 })],
])(
  'when the fix %s, the user places the pin and the form keeps its values',
  async (_description, getPosition) => {
    const { phone, backend } = await installOnFakeBackend();
    phone.location.getCurrentPosition.mockImplementation(getPosition);
    await openReportForm('Sewage');
    await advanceTime(LOCATION_TIMEOUT_MS);

    await pressButton('Place a pin');
    longPressMap(PLACED_POINT, 'placement-map');
    await submitForm();

    expect(backend.listRequests('submitReport')).toMatchObject([
      { smellType: 'sewage', ...roundCoordinates(PLACED_POINT) },
    ]);
  },
);

test('with location denied, a report can be placed without a gesture', async () => {
  const place = { id: 'zip', label: 'Denver, CO 80216', kind: 'zip', ...PLACED_POINT };
  const { backend } = await installOnFakeBackend({
    position: null,
    geocode: () => ({ places: [place], addressSearchUnavailable: false }),
  });
  await openReportForm('Smoke');

  await pressButton('Place a pin');
  await searchPlace('80216', 'Denver, CO 80216, ZIP code');
  await pressButton('Use map center');
  await submitForm();

  expect(backend.listRequests('submitReport')).toMatchObject([roundCoordinates(PLACED_POINT)]);
});

test('a report discarded while Submit waits for a fix is not sent', async () => {
  const { phone, backend } = await installOnFakeBackend();
  delayNextFix(phone);
  await openReportForm('Smoke');
  await pressButton('Submit report');
  await advanceTime(100);

  await pressButton('Close');
  await pressButton('Discard');
  await advanceTime(5000);

  expect(backend.reports).toEqual([]);
});

test('the placement map opens at the fix, not at the browsed area', async () => {
  const { phone } = await installOnFakeBackend();
  phone.location.getCurrentPosition.mockResolvedValue({ ...PLACED_POINT, accuracyMeters: 3000 });
  await openReportForm('Smoke');

  await pressButton('Place a pin');

  expect(screen.getByTestId('placement-map').props.initialCamera.center.longitude).toBe(
    PLACED_POINT.lon,
  );
});

test('"Use map center" uses the center of a map that is still moving', async () => {
  const { backend } = await installOnFakeBackend();
  await openReportForm('Smoke');
  await pressButton(/^Near Denver/);
  const region = {
    latitude: PLACED_POINT.lat,
    longitude: PLACED_POINT.lon,
    latitudeDelta: 0.01,
    longitudeDelta: 0.01,
  };

  fireEvent(screen.getByTestId('placement-map'), 'regionChange', { nativeEvent: { region } });
  await pressButton('Use map center');
  await submitForm();

  expect(backend.listRequests('submitReport')).toMatchObject([roundCoordinates(PLACED_POINT)]);
});

test('a long-press on the home map starts a report at that point', async () => {
  const { backend } = await installOnFakeBackend();

  longPressMap(PLACED_POINT);
  await pressControl('radio', 'Smoke');
  await submitForm();

  expect(backend.listRequests('submitReport')).toMatchObject([roundCoordinates(PLACED_POINT)]);
});

test('a denied permission can be requested again', async () => {
  const { phone } = await installOnFakeBackend({ position: null });
  await pressButton('Report a smell');

  await pressButton('Allow location');

  expect(phone.location.requestPermission).toHaveBeenCalledTimes(2);
});

test('a permanently denied permission offers the system settings', async () => {
  const { phone } = await installOnFakeBackend({ position: null });
  phone.location.getPermission.mockResolvedValue({ status: 'blocked', isApproximate: false });
  await pressButton('Report a smell');

  await pressButton('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('My location explains that location services are off', async () => {
  const { phone } = await installOnFakeBackend();
  phone.location.hasServicesEnabled.mockResolvedValue(false);

  await pressButton('My location');

  expect(await screen.findByText(/Location services are off/)).toBeOnTheScreen();
});
