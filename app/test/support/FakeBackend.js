import { getDistanceMiles, getReportCoordinates } from '@waft/core';
import { buildAirQuality, buildLayer, buildRefusal, buildReport, buildWind } from './factories';

export const SOURCE_FAILURE = { status: 'unavailable', reason: 'source_failed' };

/** An in-memory `Backend`. A test replaces entries of `handlers` to change a callable. */
export class FakeBackend {
  uid = null;
  signUpCount = 0;
  calls = [];
  flaggedReportIds = new Set();

  handlers = {
    submitReport: ({ lat, lon, ...request }) => {
      const newReport = buildReport({
        ...request,
        approxLat: lat,
        approxLon: lon,
        contributorId: this.uid,
      });
      if (!this.findReport(request.id)) this.reports.push(newReport);
      return { report: this.findReport(request.id) };
    },
    flagReport: ({ reportId }) => {
      if (!this.findReport(reportId)) throw buildRefusal('report_not_found');
      this.flaggedReportIds.add(reportId);
    },
    removeReport: ({ reportId }) => {
      if (!this.findReport(reportId)) throw buildRefusal('report_not_found');
      this.findReport(reportId).status = 'removed';
    },
    deleteContributorData: () => {
      this.reports = this.reports.filter((report) => report.contributorId !== this.uid);
    },
    listReports: (area) => ({
      reports: this.listVisibleReports().filter(
        (report) => getDistanceMiles(area, getReportCoordinates(report)) <= area.radiusMiles,
      ),
      truncated: false,
    }),
    listMyReports: () => ({
      reports: this.reports.filter((report) => report.contributorId === this.uid),
    }),
    geocode: () => ({ places: [], addressSearchUnavailable: false }),
    reverseGeocode: () => ({ isInCoverage: true, label: 'Denver, CO' }),
    listFacilities: () => buildLayer(this.facilities),
    listSites: () => buildLayer([]),
    getWind: () => buildLayer(buildWind()),
    getWindHistory: () => buildLayer([buildWind()]),
    getAirQuality: () => buildLayer(buildAirQuality()),
  };

  constructor({ reports = [], facilities = [], ...handlers } = {}) {
    this.reports = reports;
    this.facilities = facilities;
    this.defaultHandlers = { ...this.handlers };
    Object.assign(this.handlers, handlers);
  }

  async signIn() {
    this.uid ??= `uid-${++this.signUpCount}`;
    return this.uid;
  }

  async signOut() {
    this.uid = null;
  }

  async call(name, request) {
    this.calls.push({ name, request });
    return this.handlers[name](request);
  }

  restoreHandlers() {
    Object.assign(this.handlers, this.defaultHandlers);
  }

  findReport(reportId) {
    return this.reports.find(({ id }) => id === reportId);
  }

  listVisibleReports() {
    return this.reports.filter(({ status }) => status === 'visible');
  }

  listRequests(name) {
    return this.calls.filter((call) => call.name === name).map((call) => call.request);
  }
}

export function hangForever() {
  return new Promise(() => {});
}

export function failWithNetworkError() {
  throw new Error('Network request failed');
}

export function refuseWith(reason) {
  return () => Promise.reject(buildRefusal(reason));
}
