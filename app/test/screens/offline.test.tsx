import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS, roundCoordinates } from '@waft/core';
import { buildFacility, buildReport, CENTER, getPointEast } from '../support/factories';
import {
  failWithNetworkError,
  FakeBackend,
  hangForever,
  SOURCE_FAILURE,
} from '../support/FakeBackend';
import { installOnFakeBackend } from '../support/installOnFakeBackend';
import { returnFromBackground, setNetworkConnected } from '../support/systemState';
import { TestPhone } from '../support/TestPhone';
import {
  advanceTime,
  findPin,
  listPinLabels,
  moveMap,
  openTab,
  pressButton,
  submitReport,
} from '../support/userActions';

const AREA_PIN_LABELS = ['Sample Refinery, Refinery', 'Rotten, unpleasant smell'];

function installWithPins() {
  return installOnFakeBackend({ facilities: [buildFacility()], reports: [buildReport()] });
}

test('the last area is drawn at launch before any response', async () => {
  const { phone, backend } = await installWithPins();
  backend.call = hangForever;

  await phone.relaunch();

  expect(listPinLabels()).toEqual(AREA_PIN_LABELS);
  expect(screen.getByText('Sites 0')).toBeOnTheScreen();
  expect(screen.getByText('From SW 225° · 8 mph')).toBeOnTheScreen();
  expect(screen.getByText('AQI 58 · Moderate')).toBeOnTheScreen();
});

test('an offline launch shows when the data was loaded', async () => {
  const { phone } = await installWithPins();
  await setNetworkConnected(false);
  jest.setSystemTime(Date.now() + 2 * HOUR_MS);

  await phone.relaunch();

  expect(await screen.findByText('Offline – data from 12:00 PM')).toBeOnTheScreen();
});

test('a connection on which every call fails counts as offline', async () => {
  const { phone, backend } = await installWithPins();
  backend.call = failWithNetworkError;

  await phone.relaunch();

  expect(await screen.findByText('Offline – data from 12:00 PM')).toBeOnTheScreen();
});

test('a pan while offline keeps the cached area', async () => {
  await installWithPins();
  await setNetworkConnected(false);

  moveMap(getPointEast(2));
  await advanceTime(1000);

  expect(screen.getByText('AQI 58 · Moderate')).toBeOnTheScreen();
});

test('a pan on a connection where every call fails keeps the cached area', async () => {
  const { phone, backend } = await installWithPins();
  backend.call = failWithNetworkError;
  await phone.relaunch();
  await screen.findByText(/^Offline/);

  moveMap(getPointEast(2));
  await advanceTime(1000);

  expect(screen.getByText('AQI 58 · Moderate')).toBeOnTheScreen();
});

test('reconnecting loads the area that was panned to while offline', async () => {
  const { backend } = await installWithPins();
  await setNetworkConnected(false);
  moveMap(getPointEast(30));
  await advanceTime(1000);

  await setNetworkConnected(true);
  await advanceTime(1000);

  expect(backend.listRequests('getWind').at(-1)).toEqual(roundCoordinates(getPointEast(30)));
});

test('My location inside the cached area keeps that area while offline', async () => {
  const { phone } = await installWithPins();
  await setNetworkConnected(false);
  phone.location.getCurrentPosition.mockResolvedValue({ ...getPointEast(0.5), accuracyMeters: 10 });

  await pressButton('My location');
  await advanceTime(1000);

  expect(screen.getByText('AQI 58 · Moderate')).toBeOnTheScreen();
});

test('a pan back into the cached area restores it while offline', async () => {
  const { phone } = await installWithPins();
  await setNetworkConnected(false);
  phone.location.getCurrentPosition.mockResolvedValue({ ...getPointEast(30), accuracyMeters: 10 });
  await pressButton('My location');
  await screen.findByText('Offline – no saved data for this area');

  moveMap(getPointEast(2));

  expect(await screen.findByText('AQI 58 · Moderate')).toBeOnTheScreen();
});

test('the radius of the cached area cannot change while offline', async () => {
  await installWithPins();
  await setNetworkConnected(false);
  await pressButton('Filters');

  await openTab('2 miles');

  expect(screen.getByText('Reconnect to change the radius.')).toBeOnTheScreen();
  expect(screen.getByLabelText('5 miles')).toBeSelected();
});

test('a partly loaded area does not replace the cached one', async () => {
  const { phone, backend } = await installWithPins();
  backend.handlers.listFacilities = hangForever;
  moveMap(getPointEast(2));
  await advanceTime(1000);
  await advanceTime(50);
  await setNetworkConnected(false);

  await phone.relaunch();

  expect(listPinLabels()).toEqual(AREA_PIN_LABELS);
});

test('a pending report is sent on foreground, before its retry timer', async () => {
  const { backend } = await installOnFakeBackend({ submitReport: failWithNetworkError });
  await submitReport('Smoke');
  backend.restoreHandlers();

  await returnFromBackground();

  expect(backend.reports).toHaveLength(1);
});

test('data from one area is not shown while another loads', async () => {
  const { backend } = await installWithPins();
  backend.call = hangForever;

  moveMap(getPointEast(7));
  await advanceTime(1000);

  expect(listPinLabels()).toEqual([]);
  expect(screen.queryByText(/AQI 58|From SW|Denver|Reports 1/)).toBeNull();
});

test.each([
  ['foreground', returnFromBackground],
  ['reconnect', () => setNetworkConnected(false).then(() => setNetworkConnected(true))],
])('layers refresh on %s without blanking the pins', async (_description, triggerRefresh) => {
  const { backend } = await installWithPins();
  backend.handlers.listReports = hangForever;
  jest.setSystemTime(Date.now() + 2 * MINUTE_MS);

  await triggerRefresh();
  await advanceTime(50);

  expect(backend.listRequests('listReports')).toHaveLength(2);
  expect(listPinLabels()).toEqual(AREA_PIN_LABELS);
});

test('a refresh that fails keeps the earlier pins', async () => {
  const { phone, backend } = await installWithPins();
  backend.handlers.listFacilities = () => SOURCE_FAILURE;

  await phone.relaunch();
  await screen.findByText('Facilities Unavailable');

  expect(listPinLabels()).toEqual(AREA_PIN_LABELS);
});

test('a report queued on a first launch with no network is sent after sign-in', async () => {
  const backend = new FakeBackend();
  const signIn = jest
    .spyOn(backend, 'signIn')
    .mockRejectedValue(new Error('auth/network-request-failed'));
  await setNetworkConnected(false);
  await new TestPhone({ connectBackend: () => backend, position: CENTER }).install();
  await submitReport('Smoke');
  await findPin('Smoke, unpleasant smell, Pending');

  signIn.mockRestore();
  await setNetworkConnected(true);
  await findPin('Smoke, unpleasant smell');

  expect(backend.reports).toMatchObject([{ smellType: 'smoke', contributorId: 'uid-1' }]);
});

test('a storage read error at launch offers a retry instead of starting with empty data', async () => {
  const { phone } = await installOnFakeBackend();
  await submitReport('Smoke');
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const readItem = AsyncStorage.getItem.getMockImplementation();
  AsyncStorage.getItem.mockRejectedValue(new Error('SQLITE_IOERR'));

  await phone.startProcess();
  await screen.findByText('Something went wrong');
  AsyncStorage.getItem.mockImplementation(readItem);
  logError.mockRestore();
  await pressButton('Try again');

  expect(await screen.findByText('1 report in the past 3 h: smoke')).toBeOnTheScreen();
});
