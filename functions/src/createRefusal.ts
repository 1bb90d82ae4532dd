import {
  COVERAGE_MESSAGE,
  DAILY_FLAG_LIMIT,
  DAILY_REPORT_LIMIT_MESSAGE,
  type RefusalReason,
} from '@waft/core';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

const REFUSALS: Record<RefusalReason, { code: FunctionsErrorCode; message: string }> = {
  unauthenticated: { code: 'unauthenticated', message: 'The request has no valid ID token.' },
  invalid_request: { code: 'invalid-argument', message: 'The request is invalid.' },
  observed_at_in_future: {
    code: 'invalid-argument',
    message: 'observedAt must be at most 2 minutes after the server time.',
  },
  observed_at_too_old: {
    code: 'invalid-argument',
    message: 'observedAt must be at most 24 h before the server time.',
  },
  outside_coverage: { code: 'out-of-range', message: COVERAGE_MESSAGE },
  contributor_deleted: {
    code: 'permission-denied',
    message: 'The uid cannot write after deleteContributorData.',
  },
  not_owner: { code: 'permission-denied', message: 'The report belongs to another uid.' },
  own_report: { code: 'permission-denied', message: 'A uid cannot flag its own report.' },
  report_not_found: { code: 'not-found', message: 'No report has this reportId.' },
  daily_report_limit: { code: 'resource-exhausted', message: DAILY_REPORT_LIMIT_MESSAGE },
  daily_flag_limit: {
    code: 'resource-exhausted',
    message: `A uid can flag at most ${DAILY_FLAG_LIMIT} reports in 24 h.`,
  },
};

export function createRefusal(reason: RefusalReason, message?: string): HttpsError {
  const refusal = REFUSALS[reason];
  return new HttpsError(refusal.code, message ?? refusal.message, { reason });
}
