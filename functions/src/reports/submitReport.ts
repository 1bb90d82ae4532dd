import {
  DAILY_REPORT_LIMIT,
  MAX_OBSERVATION_AGE_MS,
  MINUTE_MS,
  roundCoordinates,
  type RequestOf,
  type ResponseOf,
  type SmellReport,
} from '@waft/core';
import type { CallerContext } from '../context';
import { createRefusal } from '../createRefusal';
import { isInCoverage } from '../geocoding/isInCoverage';
import { getContributorsCollection, getReportsCollection } from './collections';
import { toReportDocument, toSmellReport } from './reportMapping';
import { runContributorTransaction } from './runContributorTransaction';

const MAX_CLOCK_SKEW_MS = 2 * MINUTE_MS;

/** Returns `observedAt` in UTC, capped at `now`. Refuses a time outside the accepted range. */
function resolveObservedAt(observedAt: string, now: Date): string {
  const ageMs = now.getTime() - Date.parse(observedAt);
  if (ageMs < -MAX_CLOCK_SKEW_MS) throw createRefusal('observed_at_in_future');
  if (ageMs > MAX_OBSERVATION_AGE_MS) throw createRefusal('observed_at_too_old');
  return (ageMs < 0 ? now : new Date(observedAt)).toISOString();
}

async function buildNewReport(
  context: CallerContext,
  request: RequestOf<'submitReport'>,
): Promise<SmellReport> {
  const coordinates = roundCoordinates(request);
  if (!(await isInCoverage(coordinates))) throw createRefusal('outside_coverage');
  const now = context.getNow();
  return {
    id: request.id,
    contributorId: context.uid,
    smellType: request.smellType,
    pleasant: request.pleasant,
    strength: request.strength,
    emojis: request.emojis,
    approxLat: coordinates.lat,
    approxLon: coordinates.lon,
    observedAt: resolveObservedAt(request.observedAt, now),
    createdAt: now.toISOString(),
    status: 'visible',
    flagCount: 0,
  };
}

export function submitReport(
  context: CallerContext,
  request: RequestOf<'submitReport'>,
): Promise<ResponseOf<'submitReport'>> {
  const { firestore, uid } = context;
  const reportReference = getReportsCollection(firestore).doc(request.id);

  return runContributorTransaction(context, async (transaction, quota) => {
    const storedReport = (await transaction.get(reportReference)).data();
    // A retry is answered before the time and quota checks, which it may no longer pass.
    if (storedReport) {
      if (storedReport.contributorId !== uid) throw createRefusal('not_owner');
      return { report: toSmellReport(storedReport) };
    }

    const report = await buildNewReport(context, request);
    if (quota.reportTimes.length >= DAILY_REPORT_LIMIT) throw createRefusal('daily_report_limit');

    const document = toReportDocument(report);
    transaction.create(reportReference, document);
    transaction.set(getContributorsCollection(firestore).doc(uid), {
      ...quota,
      reportTimes: [...quota.reportTimes, document.createdAt],
    });
    return { report };
  });
}
