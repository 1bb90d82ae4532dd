import { isInReportWindow, type SmellReport } from '@waft/core';
import { buildSampleReports } from '@waft/dev-functions/src/seed/buildSampleReports';
import { loadSmellPghReports } from '@waft/dev-functions/src/seed/loadSmellPghReports';
import { writeReports } from '@waft/dev-functions/src/seed/writeReports';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { resolveRepositoryPath } from '../resolveRepositoryPath';
import { EMULATOR_ENVIRONMENT } from './emulatorEnvironment';

async function loadBusiestWeek(reportsDirectory: string, now: Date): Promise<SmellReport[]> {
  const csvPath = resolveRepositoryPath(reportsDirectory, 'busiest_30_days.csv');
  const reports = await loadSmellPghReports(csvPath, now);
  return reports.filter(({ observedAt }) => isInReportWindow(observedAt, now.getTime()));
}

/** Writes the sample reports to the emulator, plus a Smell PGH week if REPORTS_DIRECTORY is set. */
export async function seedReports(): Promise<void> {
  const now = new Date();
  const { REPORTS_DIRECTORY } = process.env;
  const recordedReports = REPORTS_DIRECTORY ? await loadBusiestWeek(REPORTS_DIRECTORY, now) : [];
  const reports = [...buildSampleReports(now), ...recordedReports];

  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const app = initializeApp({ projectId: EMULATOR_ENVIRONMENT.GCLOUD_PROJECT }, 'seed');
  await writeReports(getFirestore(app), reports);
  await deleteApp(app);
  console.log(`Seeded ${reports.length} reports in Denver 80216, Pittsburgh and Houston.`);
}
