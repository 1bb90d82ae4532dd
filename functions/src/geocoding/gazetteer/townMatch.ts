import type { Town } from './gazetteerFile';

/** Weights, not tiers, so that "Pitts" ranks Pittsburgh above the exact match Pitts, GA. */
const WEIGHT_BY_KIND = {
  nameAndState: 100_000,
  largestInState: 15,
  name: 10,
  nameAndStatePrefix: 2,
  namePrefix: 1,
  state: 1,
  namePrefixAndState: 0.1,
  correction: 0.01,
};

export interface TownMatch {
  town: Town;
  kind: keyof typeof WEIGHT_BY_KIND;
}

export function toMatches(towns: Town[], kind: TownMatch['kind']): TownMatch[] {
  return towns.map((town) => ({ town, kind }));
}

export function getScore({ town, kind }: TownMatch): number {
  return town.prominence * WEIGHT_BY_KIND[kind];
}

export function filterByState(towns: Town[], stateCode: string): Town[] {
  return towns.filter((town) => town.stateCode === stateCode);
}
