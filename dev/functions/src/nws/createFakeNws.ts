import {
  DAY_MS,
  getBoundingBox,
  HOUR_MS,
  METERS_PER_MILE,
  MINUTE_MS,
  type Coordinates,
} from '@waft/core';
import { z } from 'zod';
import type { FakeHost } from '../createFakeFetch';
import { listLatticePoints } from '../listLatticePoints';
import { getSyntheticWind } from './getSyntheticWind';

const NWS_URL = 'https://api.weather.gov';
const GRID_SPACING_DEG = 0.25;
const STATION_LIST_RADIUS_MILES = 40;
const OBSERVATION_INTERVAL_MS = 5 * MINUTE_MS;
const PUBLICATION_DELAY_MS = 10 * MINUTE_MS;
const RETENTION_MS = 7 * DAY_MS;

const POINT_PATH_PATTERN = /^\/points\/(-?\d+(?:\.\d{1,4})?),(-?\d+(?:\.\d{1,4})?)$/;
const STATIONS_PATH_PATTERN = /^\/gridpoints\/SMP\/(\d+),(\d+)\/stations$/;
const OBSERVATIONS_PATH_PATTERN = /^\/stations\/X(\d+)Y(\d+)\/observations$/;

const timeSchema = z.iso.datetime({ offset: true, precision: 0 }).transform(Date.parse);

const observationQuerySchema = z.strictObject({
  start: timeSchema.optional(),
  end: timeSchema.optional(),
  limit: z.coerce.number().int().min(1).max(500).default(500),
});

// Every grid point has a station, whose id holds the grid indexes.

function toGridIndexes({ lat, lon }: Coordinates) {
  return {
    x: Math.round((lon + 180) / GRID_SPACING_DEG),
    y: Math.round((lat + 90) / GRID_SPACING_DEG),
  };
}

function toGridPoint([, x, y]: RegExpExecArray): Coordinates {
  return { lat: Number(y) * GRID_SPACING_DEG - 90, lon: Number(x) * GRID_SPACING_DEG - 180 };
}

function createProblemResponse(status: number, type: string): Response {
  return Response.json({ type: `${NWS_URL}/problems/${type}`, title: type, status }, { status });
}

function createPointResponse(point: Coordinates): Response {
  const { x, y } = toGridIndexes(point);
  const observationStations = `${NWS_URL}/gridpoints/SMP/${x},${y}/stations`;
  return Response.json({ type: 'Feature', properties: { observationStations } });
}

function createStationsResponse(gridPoint: Coordinates): Response {
  const box = getBoundingBox(gridPoint, STATION_LIST_RADIUS_MILES);
  const features = listLatticePoints(box, GRID_SPACING_DEG).map((station) => {
    const { x, y } = toGridIndexes(station);
    return {
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [station.lon, station.lat] },
      properties: { stationIdentifier: `X${x}Y${y}`, name: 'Sample Airfield' },
    };
  });
  return Response.json({ type: 'FeatureCollection', features });
}

function buildObservation(station: Coordinates, timeMs: number, now: Date) {
  const { directionDeg, speedMph } = getSyntheticWind(station, Math.floor(timeMs / HOUR_MS), now);
  return {
    type: 'Feature',
    properties: {
      timestamp: new Date(timeMs).toISOString().replace('.000Z', '+00:00'),
      windDirection: {
        unitCode: 'wmoUnit:degree_(angle)',
        value: directionDeg,
        qualityControl: directionDeg === null ? 'Z' : 'V',
      },
      windSpeed: {
        unitCode: 'wmoUnit:km_h-1',
        value: (speedMph * METERS_PER_MILE) / 1000,
        qualityControl: 'V',
      },
    },
  };
}

function createObservationsResponse(station: Coordinates, parameters: URLSearchParams, now: Date) {
  const query = observationQuerySchema.safeParse(Object.fromEntries(parameters)).data;
  if (!query) return createProblemResponse(400, 'BadRequest');

  const startMs = Math.max(query.start ?? 0, now.getTime() - RETENTION_MS);
  const endMs = Math.min(query.end ?? Infinity, now.getTime() - PUBLICATION_DELAY_MS);
  const newestMs = endMs - (endMs % OBSERVATION_INTERVAL_MS);
  const features = Array.from(
    { length: query.limit },
    (_, index) => newestMs - index * OBSERVATION_INTERVAL_MS,
  )
    .filter((timeMs) => timeMs >= startMs)
    .map((timeMs) => buildObservation(station, timeMs, now));
  return Response.json({ type: 'FeatureCollection', features });
}

/** Answers for api.weather.gov with synthetic wind for any point. */
export function createFakeNws(getNow: () => Date): FakeHost {
  return (request) => {
    if (!request.headers.get('User-Agent')) {
      return new Response('<html><body>Access Denied</body></html>', { status: 403 });
    }
    const { pathname, searchParams } = new URL(request.url);

    const observationsMatch = OBSERVATIONS_PATH_PATTERN.exec(pathname);
    if (observationsMatch) {
      return createObservationsResponse(toGridPoint(observationsMatch), searchParams, getNow());
    }
    if (searchParams.size > 0) return createProblemResponse(400, 'BadRequest');

    const stationsMatch = STATIONS_PATH_PATTERN.exec(pathname);
    if (stationsMatch) return createStationsResponse(toGridPoint(stationsMatch));

    const pointMatch = POINT_PATH_PATTERN.exec(pathname);
    if (!pointMatch) return createProblemResponse(404, 'NotFound');
    return createPointResponse({ lat: Number(pointMatch[1]), lon: Number(pointMatch[2]) });
  };
}
