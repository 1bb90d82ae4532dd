import { reportStatusSchema, smellReportSchema, windSchema } from '@waft/core';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand';
import {
  deleteValue,
  deleteValuesByPrefix,
  readUserDataByPrefix,
  writeValue,
} from '@/services/storage.service';
import type { ReadonlyStore } from './loadPersistedStore';
import { sendFailureSchema } from './outbox.store';

/** One key per report: they accumulate, and Android cannot read a value above about 2 MB. */
const KEY_PREFIX = 'waft:report:';

const ownReportSchema = smellReportSchema
  .omit({ contributorId: true, createdAt: true, flagCount: true })
  .extend({
    /** `unsent` until the server confirms the report, then its last known server status. */
    status: z.enum([...reportStatusSchema.options, 'unsent']),
    /** Why the last submit or removal was refused. */
    failure: sendFailureSchema.nullable(),
    note: z.string(),
    /** The phone's offset east of UTC at `observedAt`. */
    utcOffsetMinutes: z.int(),
    placeLabel: z.string().nullable(),
    wind: windSchema.nullable(),
  });

export type OwnReport = z.infer<typeof ownReportSchema>;

type OwnReportsById = ReadonlyMap<string, OwnReport>;

export interface OwnReportsStore extends ReadonlyStore<OwnReportsById> {
  saveReport: (report: OwnReport) => Promise<void>;
  /** Does nothing when the report has been deleted. */
  patchReport: (reportId: string, changes: Partial<OwnReport>) => Promise<void>;
  deleteReport: (reportId: string) => Promise<void>;
  deleteAllReports: () => Promise<void>;
}

export async function loadOwnReportsStore(): Promise<OwnReportsStore> {
  const storedReports = await readUserDataByPrefix(KEY_PREFIX, ownReportSchema);
  const store = createStore<OwnReportsById>(
    () => new Map(storedReports.map((report) => [report.id, report])),
  );
  const writeMutex = new Mutex();

  async function writeReport(report: OwnReport) {
    await writeValue(KEY_PREFIX + report.id, report);
    store.setState(new Map(store.getState()).set(report.id, report), true);
  }

  return {
    ...store,
    saveReport: (report) => writeMutex.runExclusive(() => writeReport(report)),
    patchReport: (reportId, changes) =>
      writeMutex.runExclusive(async () => {
        const report = store.getState().get(reportId);
        if (report) await writeReport({ ...report, ...changes });
      }),
    deleteReport: (reportId) =>
      writeMutex.runExclusive(async () => {
        await deleteValue(KEY_PREFIX + reportId);
        const remainingReports = new Map(store.getState());
        remainingReports.delete(reportId);
        store.setState(remainingReports, true);
      }),
    deleteAllReports: () =>
      writeMutex.runExclusive(async () => {
        await deleteValuesByPrefix(KEY_PREFIX);
        store.setState(new Map(), true);
      }),
  };
}
