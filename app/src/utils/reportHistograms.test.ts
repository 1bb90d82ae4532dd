import { buildReportItem } from '../../test/support/factories';
import { countReportsByDay, countReportsByHour } from './reportHistograms';

function buildReportsAt(timestamps) {
  return timestamps.map((observedAt) => buildReportItem({ observedAt }));
}

function getCountsByLabel(bins) {
  return Object.fromEntries(
    bins.filter((bin) => bin.unpleasantCount > 0).map((bin) => [bin.label, bin.unpleasantCount]),
  );
}

test('a 25-hour day is one bin', () => {
  const reports = buildReportsAt([
    '2026-11-01T00:10:00-06:00',
    '2026-11-01T23:50:00-07:00',
    '2026-11-02T00:10:00-07:00',
  ]);

  const bins = countReportsByDay(reports, Date.parse('2026-11-04T12:00:00-07:00'));

  expect(getCountsByLabel(bins)).toEqual({ 'Sunday, Nov 1': 2, 'Monday, Nov 2': 1 });
});

test('a 23-hour day is one bin', () => {
  const reports = buildReportsAt([
    '2027-03-13T23:50:00-07:00',
    '2027-03-14T23:50:00-06:00',
    '2027-03-15T00:10:00-06:00',
  ]);

  const bins = countReportsByDay(reports, Date.parse('2027-03-16T12:00:00-06:00'));

  expect(getCountsByLabel(bins)).toEqual({
    'Saturday, Mar 13': 1,
    'Sunday, Mar 14': 1,
    'Monday, Mar 15': 1,
  });
});

test('the oldest report of a week with a 23-hour day has a bin', () => {
  const bins = countReportsByDay(
    buildReportsAt(['2027-03-08T23:45:00-07:00']),
    Date.parse('2027-03-16T00:30:00-06:00'),
  );

  expect(getCountsByLabel(bins)).toEqual({ 'Monday, Mar 8': 1 });
});

test('hours follow the wall clock on both sides of a daylight saving change', () => {
  const reports = buildReportsAt([
    '2026-10-31T08:30:00-06:00',
    '2026-11-02T08:30:00-07:00',
    '2026-11-01T01:30:00-06:00',
    '2026-11-01T01:30:00-07:00',
  ]);

  expect(getCountsByLabel(countReportsByHour(reports))).toEqual({ '1 AM': 2, '8 AM': 2 });
});
