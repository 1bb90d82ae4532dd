import { once } from 'node:events';
import type { Coordinates, LayerResult } from '@waft/core';
import { warn } from 'firebase-functions/logger';
import { createRefusal } from '../createRefusal';
import { isInCoverage } from '../geocoding/isInCoverage';
import { catchSourceError, SourceError } from './client/SourceError';
import { NoDataError } from './NoDataError';
import type { SourceContext } from './SourceContext';

/** The last upstream request of a layer ends by this time after the start of the call. */
export const SOURCE_DEADLINE_MS = 7000;
/** Also bounds Firestore, so that a layer answers within 8 s. */
const LAYER_DEADLINE_MS = 7800;

/** Runs `loadLayer` for a point in coverage, and maps a failure or timeout to `unavailable`. */
export async function resolveLayer<Data>(
  { sourceClient }: SourceContext,
  point: Coordinates,
  loadLayer: () => Promise<LayerResult<Data>>,
): Promise<LayerResult<Data>> {
  if (!isInCoverage(point)) throw createRefusal('outside_coverage');

  const timeout = once(sourceClient.createTimeoutSignal(LAYER_DEADLINE_MS), 'abort').then(
    () => new SourceError(`The layer timed out after ${LAYER_DEADLINE_MS} ms.`),
  );
  const result = await Promise.race([catchSourceError(loadLayer()), timeout]);
  if (!(result instanceof SourceError)) return result;
  if (result instanceof NoDataError) return { status: 'unavailable', reason: result.reason };

  warn('Layer is unavailable', { reason: result.message });
  return { status: 'unavailable', reason: 'source_failed' };
}
