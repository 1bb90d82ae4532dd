import type { SourceClient } from '../sources/createSourceClient';
import type { Gazetteer } from './gazetteer/loadGazetteer';

/** The context of `reverseGeocode`. */
export interface GazetteerContext {
  /** From `createGazetteerGetter`. Create one per process. */
  getGazetteer: () => Gazetteer;
}

/** The context of `geocode`. */
export interface GeocodingContext extends GazetteerContext {
  sourceClient: SourceClient;
}
