import { isInReportWindow, timestampSchema } from '@waft/core';
import { z } from 'zod';
import { loadPersistedStore } from './loadPersistedStore';
import { sendFailureSchema, type SendFailure } from './outbox.store';

const flagResultsSchema = z.array(
  z.object({
    reportId: z.string(),
    settledAt: timestampSchema,
    failure: sendFailureSchema.nullable(),
  }),
);

/** Holds the result of each flag that has left the outbox, while its report can be on the map. */
export async function loadFlagsStore() {
  const store = await loadPersistedStore('waft:flags', flagResultsSchema, []);
  return {
    ...store,
    saveResult: (reportId: string, failure: SendFailure | null) =>
      store.update((results) => [
        ...results.filter(
          (result) =>
            result.reportId !== reportId && isInReportWindow(result.settledAt, Date.now()),
        ),
        { reportId, failure, settledAt: new Date().toISOString() },
      ]),
  };
}
