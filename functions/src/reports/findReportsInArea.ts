import {
  getBoundingBox,
  getDistanceMiles,
  getReportCoordinates,
  REPORT_WINDOW_MS,
  type Area,
  type SmellReport,
} from '@waft/core';
import { Timestamp, type Query } from 'firebase-admin/firestore';
import type { ServerContext } from '../context';
import { getReportsCollection } from './collections';
import type { ReportDocument } from './documents';
import { getTileId } from './getTileId';
import { toSmellReport } from './reportMapping';

/**
 * Up to this latitude the largest area is less than one tile wide, so its corners name all its
 * tiles. Beyond it there is no report: the United States ends at 71.4° N.
 */
const MAX_AREA_LATITUDE_DEG = 73;
const MIN_PAGE_SIZE = 100;

function buildAreaQuery({ firestore, getNow }: ServerContext, area: Area): Query<ReportDocument> {
  const { south, west, north, east } = getBoundingBox(area, area.radiusMiles);
  const corners = [south, north].flatMap((lat) => [west, east].map((lon) => ({ lat, lon })));
  // One range cannot wrap around the antimeridian, so there the tiles alone bound the longitude.
  const crossesAntimeridian = west < -180 || east > 180;

  return getReportsCollection(firestore)
    .where('status', '==', 'visible')
    .where('tileId', 'in', [...new Set(corners.map(getTileId))])
    .where('observedAt', '>=', Timestamp.fromMillis(getNow().getTime() - REPORT_WINDOW_MS))
    .where('approxLat', '>=', south)
    .where('approxLat', '<=', north)
    .where('approxLon', '>=', crossesAntimeridian ? -180 : west)
    .where('approxLon', '<=', crossesAntimeridian ? 180 : east)
    .orderBy('observedAt', 'desc')
    .orderBy('approxLat')
    .orderBy('approxLon');
}

/** Returns the newest `maxCount` visible reports of the last 7 days in `area`, newest first. */
export async function findReportsInArea(
  context: ServerContext,
  area: Area,
  maxCount: number,
): Promise<SmellReport[]> {
  if (Math.abs(area.lat) > MAX_AREA_LATITUDE_DEG) return [];

  const isInCircle = (document: ReportDocument) =>
    getDistanceMiles(area, getReportCoordinates(document)) <= area.radiusMiles;
  const documents: ReportDocument[] = [];
  let query = buildAreaQuery(context, area);

  // The query matches the bounding box, so a full page may hold too few reports of the circle.
  while (documents.length < maxCount) {
    const pageSize = Math.max(maxCount - documents.length, MIN_PAGE_SIZE);
    const page = await query.limit(pageSize).get();
    documents.push(...page.docs.map((snapshot) => snapshot.data()).filter(isInCircle));
    if (page.size < pageSize) break;
    query = query.startAfter(page.docs.at(-1));
  }
  return documents.slice(0, maxCount).map(toSmellReport);
}
