import { MINUTE_MS } from '@waft/core';
import { formatAge, formatMinutesAgo, formatOfflineMessage } from './formatTime';

const NOW_MS = Date.parse('2027-01-09T19:00:00Z');

test.each([
  [-1.5, '0 min ago'],
  [0, '0 min ago'],
  [59.9, '59 min ago'],
  [60, '1 h ago'],
  [48 * 60 - 0.1, '47 h ago'],
  [48 * 60, '2 days ago'],
])('an age of %d minutes reads "%s"', (ageMinutes, expectedLabel) => {
  expect(formatAge(new Date(NOW_MS - ageMinutes * MINUTE_MS).toISOString(), NOW_MS)).toBe(
    expectedLabel,
  );
});

test.each([
  [0, 'Now'],
  [45, '45 min ago'],
  [60, '1 h ago'],
  [1425, '23 h 45 min ago'],
])('%i minutes back reads "%s"', (minutesAgo, expectedLabel) => {
  expect(formatMinutesAgo(minutesAgo)).toBe(expectedLabel);
});

test('the offline message names the date of data from an earlier day', () => {
  expect(formatOfflineMessage(Date.parse('2027-01-09T04:42:00Z'), NOW_MS)).toBe(
    'Offline – data from Jan 8, 9:42 PM',
  );
});
