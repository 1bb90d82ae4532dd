import { addSeconds } from 'date-fns/addSeconds';
import type { Source } from '../client/Source';

/** NWS says that its rate limit usually clears within 5 s. */
const BACKOFF_SECONDS = 10;

export const NWS_URL = 'https://api.weather.gov';
export const NOT_FOUND_STATUS = 404;

export const NWS: Source = {
  name: 'nws',
  rateLimitStatuses: [403, 429],
  getBackoffEnd: (now) => addSeconds(now, BACKOFF_SECONDS),
};
