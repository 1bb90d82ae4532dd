import { fireEvent, screen } from '@testing-library/react-native';
import { REQUEST_TIMEOUT_MS } from '@/services/api.service';
import { CENTER } from '../support/factories';
import { hangForever, refuseWith } from '../support/FakeBackend';
import { installOnFakeBackend } from '../support/installOnFakeBackend';
import { failWritesByPrefix, restoreWrites } from '../support/storageFaults';
import {
  advanceTime,
  listPinLabels,
  openReportForm,
  openTab,
  pressButton,
  pressControl,
  submitForm,
  submitReport,
  typeNote,
} from '../support/userActions';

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
