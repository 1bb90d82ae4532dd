import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { roundCoordinates } from '@waft/core';
import {
  createNeighbor,
  getUsedQuota,
  installOnEmulators,
  listStoredReports,
  WORKER_POSITION,
} from '../support/emulators';
import { setNetworkConnected } from '../support/systemState';
import {
  findPin,
  flagOpenReport,
  listPins,
  openReportForm,
  openResetSheet,
  openTab,
  pressButton,
  pressControl,
  pressPin,
  removeInMyReports,
  submitForm,
  submitReport,
} from '../support/userActions';

const COFFEE_PIN_LABEL = 'Coffee, pleasant smell';

describe('acceptance check 3: submitting coffee with an emoji', () => {
  beforeEach(async () => {
    await installOnEmulators();
    await openReportForm('Coffee');
    await pressControl('checkbox', '☕');
    await submitForm();
  });

  test('puts a pleasant pin at the rounded location', () => {
    expect(listPins()).toEqual([{ label: COFFEE_PIN_LABEL, ...roundCoordinates(WORKER_POSITION) }]);
  });

  test('shows the type, strength, emoji and age in the detail', async () => {
    await pressPin(COFFEE_PIN_LABEL);

    expect(await screen.findByRole('heading', { name: 'Coffee' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Strength 3 of 5')).toBeOnTheScreen();
    expect(screen.getByText('☕')).toBeOnTheScreen();
    expect(screen.getByText(/^0 min ago/)).toBeOnTheScreen();
  });
});

test('acceptance check 4: a second device does not see the note', async () => {
  await installOnEmulators();
  await submitReport('Coffee', 'near bus stop');

  await installOnEmulators();
  await pressPin(COFFEE_PIN_LABEL);

  expect(await screen.findByText(/Shared by a neighbor/)).toBeOnTheScreen();
  expect(screen.queryByText(/near bus stop/, { includeHiddenElements: true })).toBeNull();
});

test('acceptance check 5: a removed report is gone on both devices', async () => {
  const firstPhone = await installOnEmulators();
  await submitReport('Coffee');
  const secondPhone = await installOnEmulators();
  await findPin(COFFEE_PIN_LABEL);

  await firstPhone.relaunch();
  await removeInMyReports('Coffee');
  await screen.findByText('No reports yet — tap + to add one.');

  await openTab('Map');
  expect(listPins()).toEqual([]);
  await secondPhone.relaunch();
  await waitFor(() => expect(listPins()).toEqual([]));
});

test('the uid survives a restart, so the server accepts a removal', async () => {
  const phone = await installOnEmulators();
  await submitReport('Coffee');

  await phone.relaunch();
  await removeInMyReports('Coffee');
  await screen.findByText('No reports yet — tap + to add one.');

  const [{ fields }] = await listStoredReports();
  expect(fields.status.stringValue).toBe('removed');
});

test('acceptance check 9: the 11th report in a day is refused inline', async () => {
  await installOnEmulators();
  for (let reportIndex = 0; reportIndex < 10; reportIndex++) await submitReport('Smoke');

  await openReportForm('Smoke');
  await pressButton('Submit report');

  expect(await screen.findByText('Daily report limit reached.')).toBeOnTheScreen();
});

test('acceptance check 10: a report made offline is pending, then sent on reconnect', async () => {
  await installOnEmulators();
  await setNetworkConnected(false);
  await submitReport('Coffee');
  await openTab('My reports');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();

  await setNetworkConnected(true);

  expect(await screen.findByText('On the map')).toBeOnTheScreen();
  await installOnEmulators();
  expect(await findPin(COFFEE_PIN_LABEL)).toBeOnTheScreen();
});

test('a report from a phone whose clock is 90 s fast is accepted with no negative age', async () => {
  const getRealNow = Date.now;
  const getNow = jest.spyOn(Date, 'now').mockImplementation(() => getRealNow() + 90_000);
  await installOnEmulators();
  await submitReport('Coffee');
  getNow.mockRestore();

  await installOnEmulators();
  await pressPin(COFFEE_PIN_LABEL);

  expect(await screen.findByText(/^0 min ago/)).toBeOnTheScreen();
});

test('a report whose response takes 11 s is stored and counted once after two restarts', async () => {
  const { fetch: fetchWithNode } = globalThis.nodeFetchApi;
  let submitCount = 0;
  globalThis.fetch = async (url, init) => {
    const response = await fetchWithNode(url, init);
    if (url.endsWith('/submitReport') && ++submitCount === 1)
      await new Promise((resolve) => setTimeout(resolve, 11_000));
    return response;
  };
  const phone = await installOnEmulators();
  await submitReport('Coffee');
  await findPin(`${COFFEE_PIN_LABEL}, Pending`);

  await phone.relaunch();
  await phone.relaunch();
  await findPin(COFFEE_PIN_LABEL);

  const storedReports = await listStoredReports();
  expect(submitCount).toBeGreaterThan(1);
  expect(storedReports).toHaveLength(1);
  expect(await getUsedQuota(storedReports[0].fields.contributorId.stringValue)).toBe(1);
});

test('Reset token deletes the shared reports and signs in with a new uid', async () => {
  await installOnEmulators();
  await submitReport('Coffee');
  const [reportBeforeReset] = await listStoredReports();

  await openResetSheet();
  await pressButton('Delete and reset');
  await screen.findByText(/you have a new token/);
  await submitReport('Smoke');

  const storedReports = await listStoredReports();
  expect(storedReports.map(({ fields }) => fields.smellType.stringValue)).toEqual(['smoke']);
  expect(storedReports[0].fields.contributorId).not.toEqual(reportBeforeReset.fields.contributorId);
});

test('no request holds a note, the contributor token or an unrounded coordinate', async () => {
  const fetchSpy = jest.fn(globalThis.nodeFetchApi.fetch);
  globalThis.fetch = fetchSpy;
  const submitAsNeighbor = await createNeighbor();
  await submitAsNeighbor({ lat: WORKER_POSITION.lat + 0.02 });
  await installOnEmulators();
  await pressPin('Rotten, unpleasant smell');
  await flagOpenReport();
  await pressButton('Close');
  await submitReport('Coffee', 'near bus stop');
  await openTab('Air');
  await screen.findByLabelText(/^Wind by share of hours/);
  await removeInMyReports('Coffee');
  await screen.findByText('No reports yet — tap + to add one.');

  const { contributorToken } = JSON.parse(await AsyncStorage.getItem('waft:identity')).data;
  const traffic = fetchSpy.mock.calls
    .map(([url, { headers, body }]) => [url, JSON.stringify(headers), body])
    .join('\n');
  const sentNumbers = new Set(traffic.match(/(?<=":)-?\d+\.\d+/g).map(Number));
  expect(traffic).toMatch(/flagReport[^]*submitReport[^]*removeReport/);
  expect(traffic).not.toContain('bus stop');
  expect(traffic).not.toContain(contributorToken);
  expect(
    [...sentNumbers].filter((value) => roundCoordinates({ lat: 0, lon: value }).lon !== value),
  ).toEqual([]);
});
