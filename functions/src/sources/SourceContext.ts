import type { ServerContext } from '../context';
import type { SourceClient } from './createSourceClient';

/** The context of `listFacilities`, `listSites`, `getWind` and `getWindHistory`. */
export interface SourceContext extends Pick<ServerContext, 'getNow'> {
  sourceClient: SourceClient;
}

/** The context of `getAirQuality`. */
export interface AirQualityContext extends SourceContext {
  /** Returns an empty string when the secret is not set. A secret is readable only at run time. */
  getAirNowApiKey: () => string;
}
