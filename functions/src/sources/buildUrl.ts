export function buildUrl(endpoint: string, parameters: Record<string, string>): URL {
  return new URL(`${endpoint}?${new URLSearchParams(parameters).toString()}`);
}
