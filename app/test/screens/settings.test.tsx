import { screen } from '@testing-library/react-native';
import { failWithNetworkError, FakeBackend } from '../support/FakeBackend';
import { installOnFakeBackend } from '../support/installOnFakeBackend';
import { setNetworkConnected } from '../support/systemState';
import { TestPhone } from '../support/TestPhone';
import {
  openReportForm,
  openResetSheet,
  openTab,
  pressButton,
  submitReport,
} from '../support/userActions';

test('the first launch shows the disclaimers before any prompt or sign-in', async () => {
  const backend = new FakeBackend();
  const phone = new TestPhone({ connectBackend: () => backend });

  await phone.startProcess();

  expect(await screen.findByText('Reports are unverified')).toBeOnTheScreen();
  expect(phone.location.requestPermission).not.toHaveBeenCalled();
  expect(backend.uid).toBeNull();
});

test.each([
  ['Disclaimers', /None is shown to be the cause/],
  ['Privacy notice', /your reports can be linked to one another/],
  ['Map key', 'Brewery or distillery'],
  ['Data sources', /GeoNames, licensed under CC BY 4.0/],
])('Settings opens %s', async (title, expectedText) => {
  await installOnFakeBackend();
  await openTab('Settings');

  await pressButton(title);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Filters opens the map key', async () => {
  await installOnFakeBackend();
  await pressButton('Filters');

  await pressButton('Map key');

  expect(await screen.findByText('Hexagons are contaminated sites')).toBeOnTheScreen();
});

describe('Reset token', () => {
  test('offers the export first', async () => {
    const { phone } = await installOnFakeBackend();
    await submitReport('Smoke');
    await openResetSheet();

    await pressButton('Export my reports first');

    expect(phone.sharing.shareCsvFile).toHaveBeenCalledWith(
      expect.any(String),
      expect.stringContaining('Smoke'),
    );
  });

  test('deletes the exported file', async () => {
    const { phone } = await installOnFakeBackend();
    await openResetSheet();

    await pressButton('Delete and reset');
    await screen.findByText(/you have a new token/);

    expect(phone.sharing.deleteSharedFiles).toHaveBeenCalled();
  });

  test('is finished at the next launch after a failure', async () => {
    const { phone, backend } = await installOnFakeBackend({
      deleteContributorData: failWithNetworkError,
    });
    await submitReport('Smoke');
    await openResetSheet();
    await pressButton('Delete and reset');
    await screen.findByText(/The reset didn’t finish/);
    backend.restoreHandlers();

    await phone.relaunch();
    await openTab('My reports');

    expect(await screen.findByText(/^No reports yet/)).toBeOnTheScreen();
    expect(backend.reports).toEqual([]);
  });

  test('cannot be confirmed offline', async () => {
    await installOnFakeBackend();
    await setNetworkConnected(false);

    await openResetSheet();

    expect(screen.getByRole('button', { name: 'Delete and reset' })).toBeDisabled();
  });

  test('blocks new reports while unfinished, because finishing would delete them', async () => {
    await installOnFakeBackend({ deleteContributorData: failWithNetworkError });
    await openResetSheet();
    await pressButton('Delete and reset');
    await screen.findByText(/The reset didn’t finish/);
    await pressButton('Close');

    await openReportForm('Smoke');
    await pressButton('Submit report');

    expect(await screen.findByText(/token reset isn’t finished/)).toBeOnTheScreen();
  });
});
