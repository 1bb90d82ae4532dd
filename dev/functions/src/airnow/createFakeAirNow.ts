import {
  AQI_CATEGORIES,
  getAqiCategory,
  getBoundingBox,
  getDistanceMiles,
  HOUR_MS,
  latitudeSchema,
  longitudeSchema,
  MINUTE_MS,
} from '@waft/core';
import { z } from 'zod';
import type { FakeHost } from '../createFakeFetch';
import { listSyntheticMonitors, type Measurement, type Monitor } from './listSyntheticMonitors';

const LOOKUP_RADIUS_MILES = 50;
const PUBLICATION_DELAY_MS = 20 * MINUTE_MS;
const NOWCAST_PARAMETERS = ['PM2.5', 'PM10', 'OZONE'];
const SITE_NAME = 'Sample Monitor';
const AGENCY_NAME = 'Sample Air Agency';

/** Approximate standard time zones by their eastern edge. */
const TIME_ZONES = [
  { eastLon: -129, name: 'AKT', offsetHours: -9 },
  { eastLon: -114, name: 'PST', offsetHours: -8 },
  { eastLon: -102, name: 'MST', offsetHours: -7 },
  { eastLon: -86, name: 'CST', offsetHours: -6 },
];
const EASTERN_TIME_ZONE = { name: 'EST', offsetHours: -5 };

const commonQuerySchema = z.strictObject({
  format: z.literal('application/json'),
  API_KEY: z.string(),
});

const currentQuerySchema = commonQuerySchema.extend({
  latitude: z.coerce.number().pipe(latitudeSchema),
  longitude: z.coerce.number().pipe(longitudeSchema),
});

const utcHourSchema = z
  .string()
  .regex(/^\d{4}-\d\d-\d\dT\d\d$/)
  .transform((hour) => Date.parse(`${hour}:00Z`));

const dataQuerySchema = commonQuerySchema.extend({
  BBOX: z
    .string()
    .transform((text) => text.split(',').map(Number))
    .pipe(z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])),
  startDate: utcHourSchema,
  endDate: utcHourSchema,
  parameters: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(z.enum(['OZONE', 'PM25', 'PM10', 'CO', 'NO2', 'SO2']))),
  dataType: z.literal('B'),
  monitorType: z.enum(['0', '1', '2']),
  verbose: z.literal('1'),
});

function createErrorResponse(status: number, message: string): Response {
  return Response.json({ WebServiceError: [{ Message: message }] }, { status });
}

function getNewestHourEndMs(now: Date): number {
  return Math.floor((now.getTime() - PUBLICATION_DELAY_MS) / HOUR_MS) * HOUR_MS;
}

function formatMinute(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

function createCurrentResponse(query: z.infer<typeof currentQuerySchema>, now: Date): Response {
  const point = { lat: query.latitude, lon: query.longitude };
  const [monitor] = listSyntheticMonitors(getBoundingBox(point, LOOKUP_RADIUS_MILES)).sort(
    (first, second) => getDistanceMiles(point, first) - getDistanceMiles(point, second),
  );
  if (!monitor || getDistanceMiles(point, monitor) > LOOKUP_RADIUS_MILES) {
    return createErrorResponse(200, 'There are no observations within 50 miles.');
  }

  const zone = TIME_ZONES.find(({ eastLon }) => point.lon < eastLon) ?? EASTERN_TIME_ZONE;
  const localTimeMs = getNewestHourEndMs(now) + zone.offsetHours * HOUR_MS;
  const [dateObserved, hourObserved] = formatMinute(localTimeMs).split('T');
  return Response.json(
    monitor.measurements
      .filter(({ parameter }) => NOWCAST_PARAMETERS.includes(parameter))
      .map(({ parameter, aqi }) => ({
        dateObserved,
        hourObserved,
        localTimeZone: zone.name,
        reportingAreaName: null,
        siteID: monitor.id,
        siteName: SITE_NAME,
        parameterName: parameter,
        nowcastAQI: aqi,
        aqiCategoryName: getAqiCategory(aqi).name,
        reportingAgency: AGENCY_NAME,
      })),
  );
}

function buildDataRow(monitor: Monitor, measurement: Measurement, hourStartMs: number) {
  const { parameter, unit, value, aqi } = measurement;
  return {
    Latitude: monitor.lat,
    Longitude: monitor.lon,
    UTC: formatMinute(hourStartMs),
    Parameter: parameter,
    Unit: unit,
    Value: value,
    AQI: aqi,
    Category: aqi < 0 ? aqi : AQI_CATEGORIES.indexOf(getAqiCategory(aqi)) + 1,
    SiteName: SITE_NAME,
    AgencyName: AGENCY_NAME,
    FullAQSCode: monitor.id,
    IntlAQSCode: `840${monitor.id}`,
  };
}

function createDataResponse(query: z.infer<typeof dataQuerySchema>, now: Date): Response {
  const [west, south, east, north] = query.BBOX;
  const lastHourStartMs = Math.min(query.endDate, getNewestHourEndMs(now) - HOUR_MS);
  const hourStartsMs = Array.from(
    { length: (lastHourStartMs - query.startDate) / HOUR_MS + 1 },
    (_, index) => query.startDate + index * HOUR_MS,
  );
  const isRequested = ({ parameter }: Measurement) =>
    query.parameters.some((name) => name === parameter.replace('.', ''));

  return Response.json(
    listSyntheticMonitors({ west, south, east, north }).flatMap((monitor) =>
      monitor.measurements
        .filter(isRequested)
        .flatMap((measurement) =>
          hourStartsMs.map((timeMs) => buildDataRow(monitor, measurement, timeMs)),
        ),
    ),
  );
}

/** Answers for www.airnowapi.org with synthetic readings. It accepts any non-empty key. */
export function createFakeAirNow(getNow: () => Date): FakeHost {
  return (request) => {
    const { pathname, searchParams } = new URL(request.url);
    if (!searchParams.get('API_KEY')) return createErrorResponse(401, 'Request not authenticated.');
    const parameters = Object.fromEntries(searchParams);

    if (pathname === '/aq/observation/current/ziplatlong/') {
      const { data, error } = currentQuerySchema.safeParse(parameters);
      return error
        ? createErrorResponse(400, error.message)
        : createCurrentResponse(data, getNow());
    }
    if (pathname === '/aq/data/') {
      const { data, error } = dataQuerySchema.safeParse(parameters);
      return error ? createErrorResponse(400, error.message) : createDataResponse(data, getNow());
    }
    return createErrorResponse(410, 'This web service is unknown or retired.');
  };
}
