import { createFakeAirNow } from './airnow/createFakeAirNow';
import { handleFakeCensusRequest } from './census/handleFakeCensusRequest';
import { createFakeEpa } from './epa/createFakeEpa';
import { loadEpaRows } from './epa/loadEpaRows';
import { createFakeNws } from './nws/createFakeNws';

export interface FakeFetchOptions {
  /** Serves the recorded EPA rows under this directory instead of the invented ones. */
  recordingsDirectory?: string;
  getNow?: () => Date;
}

/** Answers the requests to one host. */
export type FakeHost = (request: Request) => Response | Promise<Response>;

/** Returns a `fetch` that answers for the public sources in process, with no network access. */
export function createFakeFetch(options: FakeFetchOptions = {}): typeof fetch {
  const { recordingsDirectory, getNow = () => new Date() } = options;
  const fakeEpa = createFakeEpa(loadEpaRows(recordingsDirectory));
  const hostsByName: Record<string, FakeHost> = {
    'echogeo.epa.gov': fakeEpa,
    'services.arcgis.com': fakeEpa,
    'api.weather.gov': createFakeNws(getNow),
    'www.airnowapi.org': createFakeAirNow(getNow),
    'geocoding.geo.census.gov': handleFakeCensusRequest,
  };

  return async (input, init) => {
    const request = new Request(input, init);
    request.signal.throwIfAborted();
    const { hostname } = new URL(request.url);
    const handleRequest = hostsByName[hostname];
    if (!handleRequest) throw new TypeError(`No fake is registered for the host ${hostname}.`);
    return handleRequest(request);
  };
}
