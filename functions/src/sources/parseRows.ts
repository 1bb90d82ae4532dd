import type { z } from 'zod';
import { SourceError } from './client/SourceError';

/** Skips malformed rows. If every row is malformed the format has changed, which is a failure. */
export function parseRows<Row>(rows: readonly unknown[], rowSchema: z.ZodType<Row>): Row[] {
  const parsedRows = rows.flatMap((row) => {
    const result = rowSchema.safeParse(row);
    return result.success ? [result.data] : [];
  });
  if (rows.length > 0 && parsedRows.length === 0) {
    throw new SourceError(`All ${rows.length} rows are malformed.`);
  }
  return parsedRows;
}
