import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@waft/core';
import { buildLayer, buildReport, buildWind, CENTER } from '../support/factories';
import { refuseWith } from '../support/FakeBackend';
import { installOnFakeBackend } from '../support/installOnFakeBackend';
import { setNetworkConnected } from '../support/systemState';
import {
  advanceTime,
  flagOpenReport,
  listPinLabels,
  openTab,
  pressButton,
  pressPin,
  submitForm,
  submitReport,
} from '../support/userActions';

const PIN_LABEL = 'Rotten, unpleasant smell';

async function openNeighborReport(reportOverrides, handlers) {
  const installation = await installOnFakeBackend({
    reports: [buildReport({ milesEast: 2, ...reportOverrides })],
    ...handlers,
  });
  await pressPin(PIN_LABEL);
  return installation;
}

test('the age keeps advancing', async () => {
  await openNeighborReport();

  await advanceTime(2.5 * MINUTE_MS);

  expect(screen.getByText(/^2 min ago/)).toBeOnTheScreen();
});

test.each([
  [30, 'Wind then: from E, 6 mph'],
  [32, 'Wind then: unknown'],
])('a report observed %i h ago reads "%s"', async (ageHours, expectedText) => {
  const history = [buildWind({ ageHours: 30.2, directionDeg: 90, speedMph: 6 }), buildWind()];

  await openNeighborReport({ ageHours }, { getWindHistory: () => buildLayer(history) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('"I smell it too" submits the same smell for now, at the user’s own location', async () => {
  const { backend } = await openNeighborReport({ ageHours: 5, strength: 5, emojis: ['🤢'] });

  await pressButton('I smell it too');
  await submitForm();

  expect(backend.listRequests('submitReport')).toMatchObject([
    {
      smellType: 'rotten',
      strength: 5,
      pleasant: false,
      emojis: [],
      observedAt: expect.stringMatching(/T19:00/),
      ...CENTER,
    },
  ]);
});

describe('an own report', () => {
  async function openOwnReport() {
    const installation = await installOnFakeBackend();
    await submitReport('Rotten');
    await pressPin(PIN_LABEL);
    return installation;
  }

  test('offers Remove in place of Flag and Hide', async () => {
    await openOwnReport();

    expect(screen.getByRole('button', { name: 'Remove' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Flag|Hide/ })).toBeNull();
  });

  test('Remove takes it off the map', async () => {
    const { backend } = await openOwnReport();

    await pressButton('Remove');
    await pressButton('Remove report');

    expect(listPinLabels()).toEqual([]);
    expect(backend.listVisibleReports()).toEqual([]);
  });

  test('"Report again" submits a second report of the same smell', async () => {
    const { backend } = await openOwnReport();

    await pressButton('Report again');
    await submitForm();

    expect(backend.reports.map((report) => report.smellType)).toEqual(['rotten', 'rotten']);
  });
});

describe('flagging', () => {
  test('is plainly a complaint and needs a reason', async () => {
    await openNeighborReport();

    await pressButton('Flag');

    expect(screen.getByText(/A flag is a complaint/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Flag this report' })).toBeDisabled();
  });

  test('is remembered after a restart', async () => {
    const { phone } = await openNeighborReport();
    await flagOpenReport();

    await phone.relaunch();
    await pressPin(PIN_LABEL);

    expect(await screen.findByText('You flagged this report.')).toBeOnTheScreen();
  });

  test('reads "Pending" offline', async () => {
    await openNeighborReport();
    await setNetworkConnected(false);

    await flagOpenReport();

    expect(await screen.findByText('You flagged this report · Pending')).toBeOnTheScreen();
  });

  test('shows a refusal inline', async () => {
    await openNeighborReport({}, { flagReport: refuseWith('daily_flag_limit') });

    await flagOpenReport();

    expect(await screen.findByText('Flag not sent. Daily flag limit reached.')).toBeOnTheScreen();
  });
});

describe('a hidden contributor', () => {
  beforeEach(async () => {
    await openNeighborReport();
    await pressButton('Hide this contributor');
  });

  test('returns with Undo', async () => {
    await pressButton('Undo');

    expect(listPinLabels()).toEqual([PIN_LABEL]);
  });

  test('is listed in Settings without an id', async () => {
    await openTab('Settings');

    expect(screen.getByText('Hidden Jan 9, 12:00 PM')).toBeOnTheScreen();
    expect(screen.queryByText(/neighbor-uid/)).toBeNull();
  });

  test('returns with Unhide', async () => {
    await openTab('Settings');

    await pressButton('Unhide');
    await openTab('Map');

    expect(listPinLabels()).toEqual([PIN_LABEL]);
  });

  test('is left out of the summary', () => {
    expect(screen.getByText('No reports shared in the past 7 days')).toBeOnTheScreen();
  });

  test('is left out of the charts', async () => {
    await openTab('Air');

    expect(screen.getByText('No reports shared this week')).toBeOnTheScreen();
  });
});
