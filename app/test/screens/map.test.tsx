import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@waft/core';
import { Linking } from 'react-native';
import MapView from 'react-native-maps';
import {
  buildAirQuality,
  buildFacility,
  buildLayer,
  buildReport,
  buildWind,
  CENTER,
  getPointEast,
} from '../support/factories';
import { hangForever, refuseWith, SOURCE_FAILURE } from '../support/FakeBackend';
import { installOnFakeBackend } from '../support/installOnFakeBackend';
import {
  advanceTime,
  findPin,
  listPinLabels,
  moveMap,
  openTab,
  pressButton,
  pressControl,
  pressPin,
} from '../support/userActions';

const REFINERY_PIN_LABEL = 'Sample Refinery, Refinery';

describe('camera', () => {
  test('shows the continental US and loads no area when location is denied', async () => {
    const { backend } = await installOnFakeBackend({ position: null });

    expect(screen.getByTestId('area-map').props.initialCamera.center).toEqual({
      latitude: 38.5,
      longitude: -96,
    });
    expect(backend.listRequests('listFacilities')).toEqual([]);
  });

  test('reloads 600 ms after a pan of more than 2 km', async () => {
    const { backend } = await installOnFakeBackend();

    moveMap(getPointEast(1.3));
    await advanceTime(599);
    expect(backend.listRequests('listFacilities')).toHaveLength(1);
    await advanceTime(1);

    expect(backend.listRequests('listFacilities')).toHaveLength(2);
  });

  test.each([
    ['a pan of less than 2 km', getPointEast(1.2), 12],
    ['a zoom', CENTER, 15],
    ['a long pan while zoomed far out', getPointEast(300), 5],
  ])('sends no request after %s', async (_description, center, zoom) => {
    const { backend } = await installOnFakeBackend();
    backend.calls = [];

    moveMap(center, zoom);
    await advanceTime(1000);

    expect(backend.calls).toEqual([]);
  });

  test('does not reload when it moves to a selected pin', async () => {
    const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera');
    const { backend } = await installOnFakeBackend({
      facilities: [buildFacility({ milesEast: 4 })],
    });

    await pressPin(REFINERY_PIN_LABEL);
    await pressButton('Close');
    const [{ center }] = animateCamera.mock.lastCall;
    moveMap({ lat: center.latitude, lon: center.longitude });
    await advanceTime(1000);

    expect(backend.listRequests('listFacilities')).toHaveLength(1);
  });

  test('My location returns to the device when a pan reloads during the fix', async () => {
    const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera');
    const { phone } = await installOnFakeBackend();
    phone.location.getCurrentPosition.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 2000, { ...CENTER, accuracyMeters: 10 })),
    );
    moveMap(getPointEast(8));
    animateCamera.mockClear();

    await pressButton('My location');
    await advanceTime(3000);

    expect(animateCamera.mock.lastCall[0].center.longitude).toBe(CENTER.lon);
  });

  test('invites a zoom or a search when zoomed far out', async () => {
    await installOnFakeBackend();

    moveMap(CENTER, 5);

    expect(screen.getByText('Zoom in or search to load an area.')).toBeOnTheScreen();
  });

  test('names the nearest town after a pan that reloads', async () => {
    const { backend } = await installOnFakeBackend();
    backend.handlers.reverseGeocode = () => ({ isInCoverage: true, label: 'Aurora, CO' });

    moveMap(getPointEast(8));

    expect(await screen.findByText('Near Aurora, CO')).toBeOnTheScreen();
  });
});

describe('pins', () => {
  test('a cluster of 19 reports on one point opens a list of all 19', async () => {
    await installOnFakeBackend({ reports: Array.from({ length: 19 }, () => buildReport()) });
    moveMap(CENTER, 20);

    await pressPin('19 smell reports');

    expect(screen.getAllByRole('button', { name: /^Rotten, Unpleasant/ })).toHaveLength(19);
  });

  test('a cluster that can split zooms in to its separate pins', async () => {
    await installOnFakeBackend({
      facilities: [buildFacility({ milesEast: 1 }), buildFacility({ milesEast: 1.1 })],
    });

    await pressPin('2 facilities');

    expect(listPinLabels()).toEqual([REFINERY_PIN_LABEL, REFINERY_PIN_LABEL]);
  });

  test('a report leaves the map at 7 days without a reload', async () => {
    const { backend } = await installOnFakeBackend({
      reports: [buildReport({ ageHours: 7 * 24 - 0.01 })],
    });
    await findPin('Rotten, unpleasant smell');

    await advanceTime(MINUTE_MS);

    expect(listPinLabels()).toEqual([]);
    expect(backend.listRequests('listReports')).toHaveLength(1);
  });

  test('turning reports off in Filters removes their pins', async () => {
    await installOnFakeBackend({ reports: [buildReport()], facilities: [buildFacility()] });

    await pressButton('Filters');
    await pressControl('switch', 'Smell reports');
    await pressButton('Show 1 facility');

    expect(listPinLabels()).toEqual([REFINERY_PIN_LABEL]);
  });

  test('a facility shows its category, distance, address, programs and disclaimer', async () => {
    await installOnFakeBackend({ facilities: [buildFacility()] });

    await pressPin(REFINERY_PIN_LABEL);

    expect(screen.getByText('Refinery · 1.0 mi E')).toBeOnTheScreen();
    expect(screen.getByText('1 Plant Rd, Denver, CO')).toBeOnTheScreen();
    expect(screen.getByText('Clean Air Act permit')).toBeOnTheScreen();
    expect(screen.getByText(/does not mean it is the cause/)).toBeOnTheScreen();
  });

  test('a facility links to its EPA record', async () => {
    const facility = buildFacility();
    await installOnFakeBackend({ facilities: [facility] });
    await pressPin(REFINERY_PIN_LABEL);

    await pressButton('View EPA record');

    expect(Linking.openURL).toHaveBeenLastCalledWith(facility.recordUrl);
  });
});

describe('layers', () => {
  test('each layer appears without waiting for the others', async () => {
    await installOnFakeBackend({
      facilities: [buildFacility()],
      listReports: hangForever,
      getWind: hangForever,
    });

    expect(listPinLabels()).toEqual([REFINERY_PIN_LABEL]);
    expect(screen.getByLabelText('Loading wind')).toBeOnTheScreen();
  });

  test('the chip of a failed layer retries it', async () => {
    const { backend } = await installOnFakeBackend({
      facilities: [buildFacility()],
      listFacilities: () => SOURCE_FAILURE,
    });
    backend.restoreHandlers();

    await pressButton('Facilities Unavailable');
    await advanceTime(50);

    expect(listPinLabels()).toEqual([REFINERY_PIN_LABEL]);
  });

  test('a failed layer shows no count', async () => {
    await installOnFakeBackend({ listFacilities: () => SOURCE_FAILURE });

    expect(screen.getByLabelText('Facilities')).toBeOnTheScreen();
    expect(screen.queryByText(/No listed facilities/)).toBeNull();
  });

  test('an empty area names the chosen radius', async () => {
    await installOnFakeBackend();
    await openTab('Facilities 0');

    await pressButton('Widen to 10 miles');

    expect(
      await screen.findByRole('heading', { name: 'No listed facilities within 10 miles' }),
    ).toBeOnTheScreen();
  });

  test('a truncated report list says that it shows the newest 5,000', async () => {
    await installOnFakeBackend({
      listReports: () => ({ reports: [buildReport()], truncated: true }),
    });

    expect(screen.getByText('Showing the newest 5,000 reports.')).toBeOnTheScreen();
  });

  test('an area abroad shows the coverage message', async () => {
    await installOnFakeBackend({ listFacilities: refuseWith('outside_coverage') });

    expect(screen.getByText('Coverage is limited to the United States.')).toBeOnTheScreen();
  });

  test('the layer toggle switches to satellite imagery', async () => {
    await installOnFakeBackend();

    await pressButton('Show satellite map');

    expect(screen.getByTestId('area-map').props.mapType).toBe('hybrid');
  });
});

describe('wind and AQI chips', () => {
  test('wind from 0° reads "From N" and its arrow points south', async () => {
    await installOnFakeBackend({
      getWind: () => buildLayer(buildWind({ directionDeg: 0, speedMph: 10 })),
    });

    expect(screen.getByText('From N 0° · 10 mph')).toBeOnTheScreen();
    expect(screen.getByTestId('wind-arrow')).toHaveStyle({ transform: [{ rotate: '180deg' }] });
  });

  test.each([
    [{ state: 'calm', directionDeg: null, speedMph: 0 }, 'Calm'],
    [{ state: 'variable', directionDeg: null, speedMph: 4 }, 'Variable · 4 mph'],
  ])('wind %j reads "%s"', async (wind, expectedLabel) => {
    await installOnFakeBackend({ getWind: () => buildLayer(buildWind(wind)) });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test('a reading becomes stale on the screen once it is older than 3 h', async () => {
    await installOnFakeBackend({
      getAirQuality: () => buildLayer(buildAirQuality({ ageHours: 2.99 })),
    });
    expect(screen.getByText('AQI 58 · Moderate')).toBeOnTheScreen();

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('AQI 58 · Stale · Moderate')).toBeOnTheScreen();
  });

  test.each([
    ['no_monitor_nearby', 'AQI: No monitor nearby'],
    ['not_configured', 'AQI Unavailable'],
    ['source_failed', 'AQI Unavailable'],
  ])('air quality with reason %s reads "%s"', async (reason, expectedLabel) => {
    await installOnFakeBackend({ getAirQuality: () => ({ status: 'unavailable', reason }) });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test('the AQI chip opens the pollutant readings', async () => {
    await installOnFakeBackend();

    await pressButton('AQI 58 · Moderate');

    expect(screen.getByText('12.8 µg/m³')).toBeOnTheScreen();
    expect(
      screen.getByText('Preliminary data from Sample Air Agency and EPA AirNow.'),
    ).toBeOnTheScreen();
  });
});
