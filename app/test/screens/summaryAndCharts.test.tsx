import { screen } from '@testing-library/react-native';
import { buildLayer, buildReport, buildWind } from '../support/factories';
import { SOURCE_FAILURE } from '../support/FakeBackend';
import { installOnFakeBackend } from '../support/installOnFakeBackend';
import { listPinLabels, openTab, pressControl } from '../support/userActions';

function installWithReports() {
  return installOnFakeBackend({
    reports: [
      buildReport({ ageHours: 0.5, milesEast: -3, contributorId: 'first' }),
      buildReport({ ageHours: 1, milesEast: -1, contributorId: 'second' }),
      buildReport({ ageHours: 2, milesEast: 1, contributorId: 'second', smellType: 'fuel' }),
      buildReport({ ageHours: 48, milesEast: 3, smellType: 'coffee', pleasant: true }),
    ],
  });
}

function listReportRows() {
  return screen.getAllByLabelText(/, Strength \d of 5, /);
}

test('the summary leads with the past 3 h', async () => {
  await installWithReports();

  expect(
    screen.getByText('3 reports from 2 people in the past 3 h, mostly rotten'),
  ).toBeOnTheScreen();
});

test.each([
  ['radio', '24 h', 3, /^3 reports/],
  ['checkbox', 'Pleasant', 1, '1 pleasant report in the past 7 days: coffee'],
])(
  'the %s "%s" filters the pins, list and summary without a request',
  async (role, label, expectedCount, expectedSummary) => {
    const { backend } = await installWithReports();
    backend.calls = [];

    await pressControl(role, label);

    expect(listPinLabels()).toHaveLength(expectedCount);
    expect(listReportRows()).toHaveLength(expectedCount);
    expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
    expect(backend.calls).toEqual([]);
  },
);

test('the time range is 7 days at each launch', async () => {
  const { phone } = await installWithReports();
  await pressControl('radio', '3 h');

  await phone.relaunch();

  expect(screen.getByRole('radio', { name: '7 days' })).toBeChecked();
});

test.each([
  'Reports by day. Thursday, Jan 7: 0 unpleasant, 1 pleasant; Today: 3 unpleasant, 0 pleasant',
  'Reports by hour of day. 10 AM: 1 unpleasant, 0 pleasant; 11 AM: 2 unpleasant, 0 pleasant; 12 PM: 0 unpleasant, 1 pleasant',
])('the Air tab has a chart with the text alternative "%s"', async (expectedLabel) => {
  await installWithReports();

  await openTab('Air');

  expect(screen.getByRole('img', { name: expectedLabel })).toBeOnTheScreen();
});

describe('the wind rose', () => {
  function getWindHistory() {
    return buildLayer([
      buildWind({ ageHours: 3, state: 'calm', directionDeg: null, speedMph: 0 }),
      buildWind({ ageHours: 2, directionDeg: 350 }),
      buildWind({ ageHours: 1 }),
      buildWind(),
    ]);
  }

  test('is not loaded until the Air tab opens', async () => {
    const { backend } = await installOnFakeBackend();

    expect(backend.listRequests('getWindHistory')).toEqual([]);
  });

  test('has a text alternative with the share of calm hours', async () => {
    await installOnFakeBackend({ getWindHistory });

    await openTab('Air');

    expect(
      await screen.findByLabelText(
        'Wind by share of hours: from N 25%, from SW 50%, calm 25%, variable 0%',
      ),
    ).toBeOnTheScreen();
  });

  test('states the period that it covers', async () => {
    await installOnFakeBackend({ getWindHistory });

    await openTab('Air');

    expect(
      await screen.findByText(/^4 hourly readings, Jan 9, 9:00 AM to Jan 9, 12:00 PM/),
    ).toBeOnTheScreen();
  });

  test('fails without hiding the current wind', async () => {
    await installOnFakeBackend({ getWindHistory: () => SOURCE_FAILURE });

    await openTab('Air');

    expect(await screen.findByText('Wind history unavailable')).toBeOnTheScreen();
    expect(screen.getByText('From SW 225°')).toBeOnTheScreen();
  });
});
