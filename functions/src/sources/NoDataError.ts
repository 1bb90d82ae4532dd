import type { UnavailableReason } from '@waft/core';
import { SourceError } from './client/SourceError';

/** The source works but has no data for the point. The layer is `unavailable` with `reason`. */
export class NoDataError extends SourceError {
  constructor(readonly reason: UnavailableReason) {
    super(`The source has no data for the point: ${reason}.`);
  }
}
