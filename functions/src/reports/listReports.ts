import { MAX_LISTED_REPORT_COUNT, type RequestOf, type ResponseOf } from '@waft/core';
import type { ServerContext } from '../context';
import { findReportsInArea } from './findReportsInArea';

export async function listReports(
  context: ServerContext,
  area: RequestOf<'listReports'>,
): Promise<ResponseOf<'listReports'>> {
  const reports = await findReportsInArea(context, area, MAX_LISTED_REPORT_COUNT + 1);
  return {
    reports: reports.slice(0, MAX_LISTED_REPORT_COUNT),
    truncated: reports.length > MAX_LISTED_REPORT_COUNT,
  };
}
