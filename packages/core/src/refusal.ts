import { z } from 'zod';

export const COVERAGE_MESSAGE = 'Coverage is limited to the United States.';
export const DAILY_REPORT_LIMIT_MESSAGE = 'Daily report limit reached.';

export const refusalReasonSchema = z.enum([
  'unauthenticated',
  'invalid_request',
  'observed_at_in_future',
  'observed_at_too_old',
  'outside_coverage',
  'contributor_deleted',
  'not_owner',
  'own_report',
  'report_not_found',
  'daily_report_limit',
  'daily_flag_limit',
]);

/** The `details` of every coded error that a callable throws. */
export const refusalDetailsSchema = z.object({
  // A reason that a later server adds is still a refusal, and must not be retried forever.
  reason: z.string().pipe(refusalReasonSchema.catch('invalid_request')),
});

export type RefusalReason = z.infer<typeof refusalReasonSchema>;
