import { z } from 'zod';
import { emojiSchema, MAX_EMOJI_COUNT } from './emoji';
import { latitudeSchema, longitudeSchema, type Coordinates } from './geometry';
import { DAY_MS, timestampSchema } from './time';

export const MIN_STRENGTH = 1;
export const MAX_STRENGTH = 5;
export const MAX_NOTE_LENGTH = 280;
export const MAX_LISTED_REPORT_COUNT = 5000;
export const DAILY_REPORT_LIMIT = 10;
export const DAILY_FLAG_LIMIT = 30;
export const FLAG_COUNT_TO_HIDE = 3;
export const MAX_OBSERVATION_AGE_MS = DAY_MS;
export const REPORT_WINDOW_MS = 7 * DAY_MS;
export const REPORT_RETENTION_MS = 30 * DAY_MS;

export const SMELL_TYPES = [
  'chemical',
  'sewage',
  'rotten',
  'smoke',
  'fuel',
  'animal',
  'garbage',
  'coffee',
  'baking',
  'flowers',
  'food',
  'other',
] as const;

export const FLAG_REASONS = ['offensive', 'spam', 'false', 'other'] as const;

/** A UUID is case-insensitive and a document id is not, so one spelling is used. */
export const reportIdSchema = z.uuid().toLowerCase();
export const smellTypeSchema = z.enum(SMELL_TYPES);
export const flagReasonSchema = z.enum(FLAG_REASONS);
export const reportStatusSchema = z.enum(['visible', 'flagged_hidden', 'removed']);

/** The fields that a reporter chooses, apart from the location. */
export const observationSchema = z.object({
  smellType: smellTypeSchema,
  pleasant: z.boolean(),
  strength: z.int().min(MIN_STRENGTH).max(MAX_STRENGTH),
  emojis: z.array(emojiSchema).max(MAX_EMOJI_COUNT),
  observedAt: timestampSchema,
});

export const smellReportSchema = observationSchema.extend({
  id: reportIdSchema,
  contributorId: z.string(),
  approxLat: latitudeSchema,
  approxLon: longitudeSchema,
  createdAt: timestampSchema,
  status: reportStatusSchema,
  flagCount: z.int().nonnegative(),
});

export type SmellType = z.infer<typeof smellTypeSchema>;
export type FlagReason = z.infer<typeof flagReasonSchema>;
export type ReportStatus = z.infer<typeof reportStatusSchema>;
export type Observation = z.infer<typeof observationSchema>;
export type SmellReport = z.infer<typeof smellReportSchema>;

export function getReportCoordinates(
  report: Pick<SmellReport, 'approxLat' | 'approxLon'>,
): Coordinates {
  return { lat: report.approxLat, lon: report.approxLon };
}

export function isInReportWindow(observedAt: string, nowMs: number): boolean {
  return nowMs - Date.parse(observedAt) <= REPORT_WINDOW_MS;
}
