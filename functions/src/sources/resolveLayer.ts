import type { Coordinates, LayerResult } from '@waft/core';
import { warn } from 'firebase-functions/logger';
import pTimeout from 'p-timeout';
import { createRefusal } from '../createRefusal';
import { isInCoverage } from '../geocoding/isInCoverage';
import { catchSourceError, SourceError } from './client/SourceError';
import { NoDataError } from './NoDataError';

/** The last upstream request of a layer ends by this time after the start of the call. */
export const SOURCE_DEADLINE_MS = 7000;
/** Also bounds Firestore, so that a layer answers within 8 s. */
const LAYER_DEADLINE_MS = 7800;

/** Runs `loadLayer` for a point in coverage, and maps a failure or timeout to `unavailable`. */
export async function resolveLayer<Data>(
  point: Coordinates,
  loadLayer: () => Promise<LayerResult<Data>>,
): Promise<LayerResult<Data>> {
  if (!(await isInCoverage(point))) throw createRefusal('outside_coverage');

  const result = await pTimeout(catchSourceError(loadLayer()), {
    milliseconds: LAYER_DEADLINE_MS,
    fallback: () => new SourceError(`The layer timed out after ${LAYER_DEADLINE_MS} ms.`),
  });
  if (!(result instanceof SourceError)) return result;
  if (result instanceof NoDataError) return { status: 'unavailable', reason: result.reason };

  warn('Layer is unavailable', { reason: result.message });
  return { status: 'unavailable', reason: 'source_failed' };
}
