import { screen } from '@testing-library/react-native';
import storageFixture from '../fixtures/deviceStorageFormatVersion1.json';
import { FakeBackend } from '../support/FakeBackend';
import { TestPhone } from '../support/TestPhone';

beforeEach(() => void jest.useFakeTimers());

test.each(Object.keys(storageFixture))('the app starts with %s corrupt', async (corruptKey) => {
  const phone = new TestPhone({ connectBackend: () => new FakeBackend() });
  phone.storageEntries = Object.entries(storageFixture).map(([key, value]) => [
    key,
    key === corruptKey ? '{"vers' : JSON.stringify(value),
  ]);

  await phone.startProcess();

  expect(
    await screen.findByRole('button', { name: /^(Report a smell|Continue)$/ }),
  ).toBeOnTheScreen();
});
