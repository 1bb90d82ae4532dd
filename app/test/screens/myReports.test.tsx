import { screen } from '@testing-library/react-native';
import { DAY_MS } from '@waft/core';
import { Linking } from 'react-native';
import { refuseWith } from '../support/FakeBackend';
import { installOnFakeBackend } from '../support/installOnFakeBackend';
import { setNetworkConnected } from '../support/systemState';
import {
  advanceTime,
  listPinLabels,
  openTab,
  pressButton,
  removeInMyReports,
  submitReport,
} from '../support/userActions';

test('lists reports newest first', async () => {
  await installOnFakeBackend();
  await submitReport('Smoke');
  await advanceTime(1000);
  await submitReport('Coffee');

  await openTab('My reports');

  expect(
    (await screen.findAllByText(/^(Smoke|Coffee)$/)).map((title) => title.props.children),
  ).toEqual(['Coffee', 'Smoke']);
});

test('a tap shows the report on the map', async () => {
  await installOnFakeBackend();
  await submitReport('Smoke');
  await openTab('My reports');

  await pressButton('Smoke');

  expect(
    await screen.findByLabelText('Selected: Smoke, unpleasant smell', {
      includeHiddenElements: true,
    }),
  ).toBeOnTheScreen();
});

test('says that no agency is told', async () => {
  await installOnFakeBackend();

  await openTab('My reports');

  expect(screen.getByText(/Waft sends nothing to any agency/)).toBeOnTheScreen();
});

test('links to EPA’s page for reporting a problem', async () => {
  await installOnFakeBackend();
  await openTab('My reports');

  await pressButton('Report a problem on EPA’s site');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'https://echo.epa.gov/report-environmental-violations',
  );
});

describe('a queued removal', () => {
  beforeEach(async () => {
    await installOnFakeBackend();
    await submitReport('Smoke');
    await setNetworkConnected(false);
    await removeInMyReports('Smoke');
  });

  test('keeps its row as "Pending"', async () => {
    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  test('drops its pin', async () => {
    await openTab('Map');

    expect(listPinLabels()).toEqual([]);
  });
});

describe('a queued report that the server refuses', () => {
  let backend;

  beforeEach(async () => {
    ({ backend } = await installOnFakeBackend({ submitReport: refuseWith('daily_report_limit') }));
    await setNetworkConnected(false);
    await submitReport('Smoke', 'near bus stop');
    await setNetworkConnected(true);
    await openTab('My reports');
  });

  test('stays as "Not sent" with its reason and note', async () => {
    expect(await screen.findByText('Not sent')).toBeOnTheScreen();
    expect(screen.getByText('Daily report limit reached.')).toBeOnTheScreen();
    expect(screen.getByText('near bus stop')).toBeOnTheScreen();
  });

  test('is sent by Retry', async () => {
    backend.restoreHandlers();

    await pressButton('Retry');

    expect(await screen.findByText('On the map')).toBeOnTheScreen();
  });
});

describe('after the server has purged a report', () => {
  let phone;

  beforeEach(async () => {
    const installation = await installOnFakeBackend();
    phone = installation.phone;
    await submitReport('Smoke', 'near bus stop');
    await advanceTime(1000);
    installation.backend.reports = [];
    jest.setSystemTime(Date.now() + 31 * DAY_MS);
    await phone.relaunch();
    await openTab('My reports');
  });

  test('the diary keeps it as "Expired"', async () => {
    expect(await screen.findByText('Expired')).toBeOnTheScreen();
    expect(screen.getByText('31 days ago · Denver, CO')).toBeOnTheScreen();
  });

  test('the export has its place and wind, and no note', async () => {
    await pressButton('Export as a spreadsheet');

    const [[fileName, csv]] = phone.sharing.shareCsvFile.mock.calls;
    expect(fileName).toBe('waft-smell-diary-2027-02-09.csv');
    expect(csv.split('\r\n').slice(1)).toEqual([
      '2027-01-09 12:00,UTC-07:00,"Denver, CO",39.789,-104.961,Smoke,3,Unpleasant,SW,225,8',
    ]);
  });
});
