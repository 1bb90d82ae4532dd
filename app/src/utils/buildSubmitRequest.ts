import { getReportCoordinates, roundCoordinates, type RequestOf } from '@waft/core';
import type { OwnReport } from '@/stores/ownReports.store';

/** The only code that builds an upload. It names each field, so `note` cannot reach the server. */
export function buildSubmitRequest(report: OwnReport): RequestOf<'submitReport'> {
  const { id, smellType, pleasant, strength, emojis, observedAt } = report;
  const { lat, lon } = roundCoordinates(getReportCoordinates(report));
  return { id, smellType, pleasant, strength, emojis, observedAt, lat, lon };
}
