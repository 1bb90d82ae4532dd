export function formatTownLabel(townName: string, stateCode: string): string {
  return `${townName}, ${stateCode}`;
}

export function formatZipLabel(townName: string, stateCode: string, zip: string): string {
  return `${formatTownLabel(townName, stateCode)} ${zip}`;
}
