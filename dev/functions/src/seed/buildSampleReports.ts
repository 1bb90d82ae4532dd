import { getDestination, HOUR_MS, type SmellReport, type SmellType } from '@waft/core';
import { buildSeedReport } from './buildSeedReport';
import { SAMPLE_AREAS } from './sampleReportRows';

const CONTRIBUTOR_COUNT = 12;
const PLEASANT_SAMPLE_TYPES: SmellType[] = ['coffee', 'baking', 'flowers', 'food'];

export function buildSampleReports(now: Date): SmellReport[] {
  return SAMPLE_AREAS.flatMap(({ center, rows }) =>
    rows.map(([ageHours, smellType, strength, distanceMiles, bearingDeg, ...emojis], rowIndex) =>
      buildSeedReport(
        `sample-contributor-${rowIndex % CONTRIBUTOR_COUNT}`,
        getDestination(center, distanceMiles, bearingDeg),
        {
          smellType,
          pleasant: PLEASANT_SAMPLE_TYPES.includes(smellType),
          strength,
          emojis,
          observedAt: new Date(now.getTime() - ageHours * HOUR_MS).toISOString(),
        },
      ),
    ),
  );
}
