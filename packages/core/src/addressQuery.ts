const STREET_ADDRESS_PATTERN = /^\s*\d+[a-z]?\s+\S*[a-z]/i;
const TRAILING_ZIP_PATTERN = /\b\d{5}(?=(-\d{4})?\s*$)/;

export function isStreetAddressQuery(query: string): boolean {
  return STREET_ADDRESS_PATTERN.test(query);
}

/** Returns the ZIP or the town of a street address, or null when `query` has neither. */
export function extractLocalityQuery(query: string): string | null {
  if (!isStreetAddressQuery(query)) return null;
  const townQuery = query.split(',').slice(1).join(',').trim();
  return TRAILING_ZIP_PATTERN.exec(query)?.[0] ?? (townQuery || null);
}
