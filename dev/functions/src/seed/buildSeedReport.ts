import { randomUUID } from 'node:crypto';
import { roundCoordinates, type Coordinates, type Observation, type SmellReport } from '@waft/core';

export function buildSeedReport(
  contributorId: string,
  coordinates: Coordinates,
  observation: Observation,
): SmellReport {
  const { lat, lon } = roundCoordinates(coordinates);
  return {
    ...observation,
    id: randomUUID(),
    contributorId,
    approxLat: lat,
    approxLon: lon,
    createdAt: observation.observedAt,
    status: 'visible',
    flagCount: 0,
  };
}
