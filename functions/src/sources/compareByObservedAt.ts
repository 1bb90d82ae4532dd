interface Observed {
  observedAt: string;
}

/** Orders oldest first. */
export function compareByObservedAt(first: Observed, second: Observed): number {
  return Date.parse(first.observedAt) - Date.parse(second.observedAt);
}
