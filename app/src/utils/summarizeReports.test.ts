import { buildReportItem } from '../../test/support/factories';
import { DEFAULT_REPORT_FILTER } from './reportFilter';
import { summarizeReports } from './summarizeReports';

test.each([
  [[], 'No reports shared in the past 7 days'],
  [[{}], '1 report in the past 3 h: rotten'],
  [[{}, {}], '2 reports from 1 person in the past 3 h, all rotten'],
  [[{}, { smellType: 'fuel', contributorId: 'second' }], '2 reports from 2 people in the past 3 h'],
  [[{ smellType: 'other' }, { smellType: 'other' }], '2 reports from 1 person in the past 3 h'],
  [[{ ageHours: 3.1 }], '1 report in the past 7 days: rotten'],
])('the reports %j read "%s"', (overridesList, expectedHeadline) => {
  const reports = overridesList.map((overrides) => buildReportItem(overrides));

  expect(summarizeReports(reports, DEFAULT_REPORT_FILTER, Date.now()).headline).toBe(
    expectedHeadline,
  );
});

test('gives the total of the range when the headline covers only the past 3 h', () => {
  const reports = [buildReportItem(), buildReportItem({ ageHours: 30 })];

  expect(summarizeReports(reports, DEFAULT_REPORT_FILTER, Date.now()).rangeTotal).toBe(
    '2 reports in 7 days',
  );
});
