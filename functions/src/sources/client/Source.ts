/** The rate limits of one upstream service. All function instances share them. */
export interface Source {
  /** Appears in logs and in document ids. */
  name: string;
  /** The statuses with which the service signals its rate limit. */
  rateLimitStatuses: readonly number[];
  /** Returns the time until which the service is not called after a rate limit status at `now`. */
  getBackoffEnd: (now: Date) => Date;
  /** The maximum request count per UTC clock hour. */
  hourlyRequestLimit?: number;
}
