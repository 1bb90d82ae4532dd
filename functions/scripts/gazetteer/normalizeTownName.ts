/** The packages mix "Saint", "St" and "St.", and the postal list writes "Mc Graw". */
export function normalizeTownName(name: string): string {
  return name.replace(/\b(?:Saint|St) /, 'St. ').replace(/\bMc /, 'Mc');
}
