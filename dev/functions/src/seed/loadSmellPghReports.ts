import { readFile } from 'node:fs/promises';
import {
  latitudeSchema,
  longitudeSchema,
  observationSchema,
  SECOND_MS,
  type SmellReport,
} from '@waft/core';
import { parse } from 'papaparse';
import { z } from 'zod';
import { buildSeedReport } from './buildSeedReport';

const CONTRIBUTOR_COUNT = 300;

const rowSchema = z.object({
  epoch_s: z.int(),
  skewed_lat: latitudeSchema,
  skewed_lon: longitudeSchema,
  smell_value: observationSchema.shape.strength,
});

/**
 * Reads a Smell PGH export and shifts its times so that the newest report is at `endTime`.
 * Locations, strengths and intervals are real. The data has no contributors or smell types.
 */
export async function loadSmellPghReports(csvPath: string, endTime: Date): Promise<SmellReport[]> {
  const csv = await readFile(csvPath, 'utf8');
  const { data } = parse(csv, { header: true, dynamicTyping: true, skipEmptyLines: true });
  const rows = z.array(rowSchema).nonempty().parse(data);
  const offsetMs = endTime.getTime() - Math.max(...rows.map((row) => row.epoch_s)) * SECOND_MS;

  return rows.map((row, rowIndex) =>
    buildSeedReport(
      `smell-pgh-contributor-${rowIndex % CONTRIBUTOR_COUNT}`,
      { lat: row.skewed_lat, lon: row.skewed_lon },
      {
        smellType: 'other',
        pleasant: false,
        strength: row.smell_value,
        emojis: [],
        observedAt: new Date(row.epoch_s * SECOND_MS + offsetMs).toISOString(),
      },
    ),
  );
}
