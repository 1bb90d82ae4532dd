import { getReportCoordinates, REPORT_RETENTION_MS, type SmellReport } from '@waft/core';
import { Timestamp } from 'firebase-admin/firestore';
import { FORMAT_VERSION, type ReportDocument } from './documents';
import { getTileId } from './getTileId';

export function toReportDocument(report: SmellReport): ReportDocument {
  const observedAtMs = Date.parse(report.observedAt);
  return {
    ...report,
    formatVersion: FORMAT_VERSION,
    tileId: getTileId(getReportCoordinates(report)),
    observedAt: Timestamp.fromMillis(observedAtMs),
    createdAt: Timestamp.fromMillis(Date.parse(report.createdAt)),
    deleteAt: Timestamp.fromMillis(observedAtMs + REPORT_RETENTION_MS),
  };
}

export function toSmellReport(document: ReportDocument): SmellReport {
  return {
    id: document.id,
    contributorId: document.contributorId,
    smellType: document.smellType,
    pleasant: document.pleasant,
    strength: document.strength,
    emojis: document.emojis,
    approxLat: document.approxLat,
    approxLon: document.approxLon,
    observedAt: document.observedAt.toDate().toISOString(),
    createdAt: document.createdAt.toDate().toISOString(),
    status: document.status,
    flagCount: document.flagCount,
  };
}
