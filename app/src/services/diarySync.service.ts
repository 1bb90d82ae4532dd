import type { QueryClient } from '@tanstack/react-query';
import { getReportCoordinates, isInReportWindow } from '@waft/core';
import type { OwnReport, OwnReportsStore } from '@/stores/ownReports.store';
import { createOwnReport } from '@/utils/createOwnReport';
import { findWindAtTime } from '@/utils/windHistory';
import type { ApiService } from './api.service';
import { buildLocalityQuery, buildWindHistoryQuery } from './queries';

export function createDiarySyncService(
  ownReports: OwnReportsStore,
  api: ApiService,
  queryClient: QueryClient,
) {
  async function syncStatuses() {
    // Read before the call, so that a report removed during it is not restored by its response.
    const reportsBeforeCall = ownReports.getState();
    const { reports: serverReports } = await api.callFunction('listMyReports', null);

    for (const serverReport of serverReports) {
      const { id, status } = serverReport;
      const deviceReport = ownReports.getState().get(id);
      if (deviceReport && deviceReport.status !== status) {
        await ownReports.patchReport(id, { status, failure: null });
      } else if (!deviceReport && !reportsBeforeCall.has(id) && status !== 'removed') {
        await ownReports.saveReport({ ...createOwnReport(serverReport), status });
      }
    }
  }

  async function fillMissingDetails(report: OwnReport) {
    const coordinates = getReportCoordinates(report);
    if (report.placeLabel === null) {
      const { label } = await queryClient.fetchQuery(buildLocalityQuery(api, coordinates));
      if (label !== null) await ownReports.patchReport(report.id, { placeLabel: label });
    }
    if (report.wind === null && isInReportWindow(report.observedAt, Date.now())) {
      const history = await queryClient.fetchQuery(buildWindHistoryQuery(api, coordinates));
      const wind = history.status === 'ok' ? findWindAtTime(history.data, report.observedAt) : null;
      if (wind) await ownReports.patchReport(report.id, { wind });
    }
  }

  /** Updates each own report's server status, and stores its town and wind once known. */
  async function syncDiary(): Promise<void> {
    await syncStatuses();
    await Promise.all([...ownReports.getState().values()].map(fillMissingDetails));
  }

  return { syncDiary };
}
