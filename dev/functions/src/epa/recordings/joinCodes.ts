/** Returns the distinct codes as ECHO lists them, separated by spaces. */
export function joinCodes(codes: (string | number | null | undefined)[]): string {
  return [...new Set(codes)].filter(Boolean).join(' ');
}
