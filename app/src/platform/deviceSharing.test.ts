import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import { deviceSharing } from './deviceSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

test('shares the captured view as a binary file', async () => {
  const pngSignature = [0x89, 0x50, 0x4e, 0x47];
  captureRef.mockResolvedValue(Buffer.from(pngSignature).toString('base64'));

  await deviceSharing.shareViewImage({ current: null });

  expect([...(await getSharedFile().bytes())]).toEqual(pngSignature);
});

test('shares a CSV file under fileName', async () => {
  await deviceSharing.shareCsvFile('reports.csv', 'smell');

  expect(getSharedFile().name).toBe('reports.csv');
});

test('leaves the contents readable after the share sheet closes', async () => {
  await deviceSharing.shareCsvFile('reports.csv', 'Coffee,☕');

  expect(await getSharedFile().text()).toBe('Coffee,☕');
});

test('deletes the previous export', async () => {
  await deviceSharing.shareCsvFile('first.csv', 'smell');
  const previousFile = getSharedFile();

  await deviceSharing.shareCsvFile('second.csv', 'smell');

  expect(previousFile.exists).toBe(false);
});
