import {
  MAX_NOTE_LENGTH,
  MAX_OBSERVATION_AGE_MS,
  MINUTE_MS,
  roundCoordinates,
  type Coordinates,
  type Emoji,
  type SmellType,
} from '@waft/core';
import type { OwnReport } from '@/stores/ownReports.store';
import { createOwnReport } from './createOwnReport';

const DEFAULT_STRENGTH = 3;
const PLEASANT_SMELL_TYPES: SmellType[] = ['coffee', 'baking', 'flowers'];
const HAZARD_SMELL_TYPES: SmellType[] = ['rotten', 'chemical', 'fuel', 'smoke'];

export const TIME_STEP_MINUTES = 15;
/** One step inside the server's limit, which a report exactly 24 h old would miss in transit. */
export const MAX_MINUTES_AGO = MAX_OBSERVATION_AGE_MS / MINUTE_MS - TIME_STEP_MINUTES;

export interface ReportDraft {
  id: string;
  smellType: SmellType | null;
  /** Null until the user sets the toggle, which until then follows `smellType`. */
  pleasant: boolean | null;
  strength: number;
  emojis: Emoji[];
  note: string;
  minutesAgo: number;
  /** A pin that the user placed. Null means the device's location. */
  placedCoordinates: Coordinates | null;
}

export function createReportDraft(id: string): ReportDraft {
  return {
    id,
    smellType: null,
    pleasant: null,
    strength: DEFAULT_STRENGTH,
    emojis: [],
    note: '',
    minutesAgo: 0,
    placedCoordinates: null,
  };
}

export function isDraftPleasant({
  pleasant,
  smellType,
}: Pick<ReportDraft, 'pleasant' | 'smellType'>): boolean {
  return pleasant ?? (smellType !== null && PLEASANT_SMELL_TYPES.includes(smellType));
}

/** Returns the initial values of "I smell it too" and "Report again". */
export function copyToDraft({
  smellType,
  strength,
  pleasant,
}: Pick<OwnReport, 'smellType' | 'strength' | 'pleasant'>): Partial<ReportDraft> {
  const isTypeDefault = pleasant === isDraftPleasant({ smellType, pleasant: null });
  return { smellType, strength, pleasant: isTypeDefault ? null : pleasant };
}

export function needsEmergencyAdvice({ smellType }: ReportDraft): boolean {
  return smellType !== null && HAZARD_SMELL_TYPES.includes(smellType);
}

/** Counts code points, so that a simple emoji is one character. */
export function getNoteLength(note: string): number {
  return Array.from(note.trim()).length;
}

export function isNoteTooLong(note: string): boolean {
  return getNoteLength(note) > MAX_NOTE_LENGTH;
}

export function convertDraftToReport(
  draft: ReportDraft & { smellType: SmellType },
  coordinates: Coordinates,
  nowMs: number,
): OwnReport {
  const { lat, lon } = roundCoordinates(coordinates);
  const report = createOwnReport({
    ...draft,
    pleasant: isDraftPleasant(draft),
    observedAt: new Date(nowMs - draft.minutesAgo * MINUTE_MS).toISOString(),
    approxLat: lat,
    approxLon: lon,
  });
  return { ...report, note: draft.note.trim() };
}
