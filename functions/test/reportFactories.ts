import { randomUUID } from 'node:crypto';

export const NOW = new Date('2026-06-15T18:00:00.000Z');
/** A point of the 0.003° grid in ZIP 80216. */
export const DENVER = { lat: 39.783, lon: -104.961 };
export const DENVER_AREA = { ...DENVER, radiusMiles: 5 };

const OBSERVATION = {
  smellType: 'coffee',
  pleasant: true,
  strength: 3,
  emojis: ['☕'],
  observedAt: NOW.toISOString(),
};

export function buildSubmitRequest(overrides = {}) {
  return { id: randomUUID(), ...OBSERVATION, ...DENVER, ...overrides };
}

export function buildReport({ lat = DENVER.lat, lon = DENVER.lon, ...overrides } = {}) {
  return {
    id: randomUUID(),
    contributorId: 'owner',
    ...OBSERVATION,
    approxLat: lat,
    approxLon: lon,
    createdAt: NOW.toISOString(),
    status: 'visible',
    flagCount: 0,
    ...overrides,
  };
}

export function buildReports(reportCount, overrides = {}) {
  return Array.from({ length: reportCount }, () => buildReport(overrides));
}

export function buildRefusal(code, reason) {
  return { code, details: { reason } };
}
