import { screen } from '@testing-library/react-native';
import { buildReport } from '../support/factories';
import { installOnFakeBackend } from '../support/installOnFakeBackend';
import { pressBackButton } from '../support/systemState';
import { pressButton, pressPin } from '../support/userActions';

beforeEach(async () => {
  await installOnFakeBackend({ reports: [buildReport()] });
});

test('closes a detail sheet', async () => {
  await pressPin('Rotten, unpleasant smell');

  await pressBackButton();

  expect(screen.queryByText('I smell it too')).toBeNull();
});

test('returns from the flag sheet to the report', async () => {
  await pressPin('Rotten, unpleasant smell');
  await pressButton('Flag');

  await pressBackButton();

  expect(screen.getByText('I smell it too')).toBeOnTheScreen();
});

test('collapses the nearby sheet', async () => {
  await pressButton(/^1 report in the past/);
  expect(screen.getByRole('button', { name: /^1 report in the past/ })).toBeExpanded();

  await pressBackButton();

  expect(screen.getByRole('button', { name: /^1 report in the past/ })).toBeCollapsed();
});
