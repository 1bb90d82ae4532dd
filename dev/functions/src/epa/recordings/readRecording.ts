import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import type { z } from 'zod';

export function readJsonRecording<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  return schema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
}

export function readCsvRecording<const Column extends string>(
  filePath: string,
  columns: readonly Column[],
): Record<Column, string>[] {
  const { data, meta } = Papa.parse<Record<Column, string>>(readFileSync(filePath, 'utf8'), {
    header: true,
    skipEmptyLines: true,
  });
  const missingColumn = columns.find((column) => !meta.fields?.includes(column));
  if (missingColumn) throw new Error(`${filePath} has no column ${missingColumn}.`);
  return data;
}
