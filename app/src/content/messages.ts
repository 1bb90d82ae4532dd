import { COVERAGE_MESSAGE, DAILY_REPORT_LIMIT, DAILY_REPORT_LIMIT_MESSAGE } from '@waft/core';
import type { SendFailure } from '@/stores/outbox.store';

export const SAVE_FAILED_MESSAGE = 'Couldn’t save on this phone. Free up some space and try again.';
export const RESET_UNFINISHED_MESSAGE = 'Your token reset isn’t finished. Finish it in Settings.';
export const EMERGENCY_MESSAGE = 'Smell gas or feel unwell? Leave and call 911.';
export const DAILY_LIMIT_HINT = `You can share ${DAILY_REPORT_LIMIT} reports in any 24 hours.`;
export const NO_REPORTS_CAVEAT = 'No reports doesn’t mean there’s no smell.';
export const NO_FACILITIES_CAVEAT = 'Small farms and shops are often missing from public records.';
export const SEARCH_PLACEHOLDER = 'City, address or ZIP';
export const REPORTS_OFF_MESSAGE = 'Smell reports are turned off';

export function formatNoFacilitiesMessage(radiusMiles: number): string {
  return `No listed facilities within ${radiusMiles} miles`;
}

const EARLIER_TOKEN_MESSAGE =
  'This was made with an earlier token, which this phone no longer has.';
const NOT_ACCEPTED_MESSAGE = 'Waft couldn’t accept this. Update the app and try again.';

export const SEND_FAILURE_MESSAGES: Record<SendFailure, string> = {
  daily_report_limit: DAILY_REPORT_LIMIT_MESSAGE,
  daily_flag_limit: 'Daily flag limit reached.',
  outside_coverage: COVERAGE_MESSAGE,
  observed_at_in_future: 'That time is in the future. Check your phone’s clock.',
  observed_at_too_old: 'Reports can only be shared within 24 hours of the smell.',
  own_report: 'You can’t flag your own report.',
  report_not_found: 'That report is no longer on the map.',
  not_owner: EARLIER_TOKEN_MESSAGE,
  contributor_deleted: EARLIER_TOKEN_MESSAGE,
  uid_changed: EARLIER_TOKEN_MESSAGE,
  invalid_request: NOT_ACCEPTED_MESSAGE,
  unauthenticated: NOT_ACCEPTED_MESSAGE,
};
