import { fireEvent, screen } from '@testing-library/react-native';
import { roundCoordinates } from '@waft/core';
import { Linking } from 'react-native';
import { REQUEST_TIMEOUT_MS } from '@/services/api.service';
import { LOCATION_TIMEOUT_MS } from '@/services/location.service';
import { CENTER, getPointEast } from '../support/factories';
import { hangForever, refuseWith } from '../support/FakeBackend';
import { installOnFakeBackend } from '../support/installOnFakeBackend';
import { failWritesByPrefix, restoreWrites } from '../support/storageFaults';
import { returnFromBackground } from '../support/systemState';
import {
  advanceTime,
  listPinLabels,
  longPressMap,
  openReportForm,
  openTab,
  pressButton,
  pressControl,
  searchPlace,
  submitForm,
  submitReport,
  typeNote,
} from '../support/userActions';

const PLACED_POINT = getPointEast(2);

function delayNextFix(phone) {
  const position = { ...PLACED_POINT, accuracyMeters: 10 };
  phone.location.getCurrentPosition.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 3000, position)),
  );
}

describe('fields', () => {
  test('three taps submit a report with the defaults', async () => {
    const { backend } = await installOnFakeBackend();

    await submitReport('Sewage');

    expect(backend.listRequests('submitReport')).toMatchObject([
      { smellType: 'sewage', pleasant: false, strength: 3, emojis: [], ...CENTER },
    ]);
  });

  test('the smell type is required', async () => {
    await installOnFakeBackend();
    await pressButton('Report a smell');

    await pressButton('Submit report');

    expect(await screen.findByText('Choose what you smell.')).toBeOnTheScreen();
  });

  test('the user can turn off the default "Smells GOOD" of a pleasant type', async () => {
    await installOnFakeBackend();
    await openReportForm('Coffee');

    await pressControl('switch', 'Smells GOOD');
    await submitForm();

    expect(listPinLabels()).toEqual(['Coffee, unpleasant smell']);
  });

  test('the selected type shows its hint', async () => {
    await installOnFakeBackend();

    await openReportForm('Rotten');

    expect(screen.getByText('Sulfur, rotten eggs or decay')).toBeOnTheScreen();
  });

  test('a type that can be a gas leak repeats the advice about 911', async () => {
    await installOnFakeBackend();

    await openReportForm('Fuel');

    expect(screen.getByText(/call 911/)).toBeOnTheScreen();
  });

  test('the slider sets the strength', async () => {
    const { backend } = await installOnFakeBackend();
    await openReportForm('Smoke');

    fireEvent(screen.getByLabelText('Strength'), 'valueChange', 5);
    await submitForm();

    expect(backend.reports[0].strength).toBe(5);
  });

  test('a fourth emoji cannot be selected', async () => {
    await installOnFakeBackend();
    await openReportForm('Coffee');

    for (const emoji of ['☕', '😋', '🥐']) await pressControl('checkbox', emoji);

    expect(screen.getByRole('checkbox', { name: '😍' })).toBeDisabled();
  });

  test('the time can be set back', async () => {
    const { backend } = await installOnFakeBackend();
    await openReportForm('Smoke');

    await pressButton(/^Now/);
    await pressButton('15 minutes earlier');
    await submitForm();

    expect(backend.reports[0].observedAt).toMatch(/^2027-01-09T18:45/);
  });

  test('a note of 280 characters is kept', async () => {
    await installOnFakeBackend();

    await submitReport('Smoke', 'n'.repeat(280));
    await openTab('My reports');

    expect(await screen.findByText('n'.repeat(280))).toBeOnTheScreen();
  });

  test('a note of 281 characters is refused and not cut', async () => {
    await installOnFakeBackend();
    await openReportForm('Smoke');
    await typeNote('n'.repeat(281));

    await pressButton('Submit report');

    expect(await screen.findByText('Shorten your note to 280 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Private note')).toHaveDisplayValue('n'.repeat(281));
  });

  test('closing the form with a note needs confirmation', async () => {
    await installOnFakeBackend();
    await openReportForm('Smoke');
    await typeNote('near bus stop');

    await pressButton('Close');
    expect(screen.queryByTestId('area-map')).toBeNull();
    await pressButton('Discard');

    expect(await screen.findByTestId('area-map')).toBeOnTheScreen();
  });
});

describe('location', () => {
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
});

describe('failures', () => {
  test.each(['waft:report:', 'waft:outbox'])(
    'a failed write to %s is shown, and the kept values submit once',
    async (keyPrefix) => {
      const { backend } = await installOnFakeBackend();
      await openReportForm('Smoke');
      await typeNote('near bus stop');
      failWritesByPrefix(keyPrefix);

      await pressButton('Submit report');
      await screen.findByText(/Couldn’t save on this phone/);
      restoreWrites();
      await submitForm();

      await openTab('My reports');
      expect(await screen.findAllByText('near bus stop')).toHaveLength(1);
      expect(backend.reports).toHaveLength(1);
    },
  );

  test('a call slower than 10 s returns to the map with a pending pin', async () => {
    await installOnFakeBackend({ submitReport: hangForever });
    await openReportForm('Smoke');

    await pressButton('Submit report');
    await advanceTime(REQUEST_TIMEOUT_MS + 100);

    expect(listPinLabels()).toEqual(['Smoke, unpleasant smell, Pending']);
  });

  test('a refusal for a future time suggests checking the clock', async () => {
    await installOnFakeBackend({ submitReport: refuseWith('observed_at_in_future') });
    await openReportForm('Smoke');

    await pressButton('Submit report');

    expect(await screen.findByText(/Check your phone’s clock/)).toBeOnTheScreen();
  });

  test('a refusal that arrives after the form closed keeps the report as "Not sent"', async () => {
    await installOnFakeBackend({
      submitReport: () =>
        new Promise((resolve) => setTimeout(resolve, 3000)).then(refuseWith('daily_report_limit')),
    });
    await openReportForm('Smoke');
    await pressButton('Submit report');
    await advanceTime(100);

    await pressButton('Close');
    await openTab('My reports');
    await advanceTime(4000);

    expect(screen.getByText('Not sent')).toBeOnTheScreen();
  });
});
