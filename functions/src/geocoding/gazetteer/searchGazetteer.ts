import { MIN_QUERY_LENGTH, type Place } from '@waft/core';
import { formatTownLabel, formatZipLabel } from '../placeLabels';
import type { Town, ZipCode } from './gazetteerFile';
import type { Gazetteer } from './loadGazetteer';
import { parsePlaceQuery } from './parsePlaceQuery';
import { searchTowns } from './searchTowns';
import { searchZipCodes } from './searchZipCodes';

export const MAX_SUGGESTION_COUNT = 10;

function toCityPlace({ name, stateCode, lat, lon }: Town): Place {
  const label = formatTownLabel(name, stateCode);
  return { id: `city:${label}`, kind: 'city', label, lat, lon };
}

function toZipPlace({ key, townName, stateCode, lat, lon }: ZipCode): Place {
  const label = formatZipLabel(townName, stateCode, key);
  return { id: `zip:${key}`, kind: 'zip', label, lat, lon };
}

/** Returns the ZIP codes and towns that `query` can name, best first. */
export function searchGazetteer(gazetteer: Gazetteer, query: string): Place[] {
  if (query.trim().length < MIN_QUERY_LENGTH) return [];

  const placeQuery = parsePlaceQuery(query);
  const towns = searchTowns(gazetteer, placeQuery.words);
  const zipCodes = searchZipCodes(gazetteer, placeQuery, towns);

  // Towns add nothing to a complete ZIP code, unless the two disagree on the state.
  const typedZipCode = zipCodes.find(({ key }) => key === placeQuery.zipDigits);
  if (typedZipCode && towns.some(({ stateCode }) => stateCode === typedZipCode.stateCode)) {
    return [toZipPlace(typedZipCode)];
  }

  const placeById = new Map<string, Place>();
  for (const entry of [...zipCodes, ...towns]) {
    const place = 'townName' in entry ? toZipPlace(entry) : toCityPlace(entry);
    placeById.set(place.id, place);
    if (placeById.size === MAX_SUGGESTION_COUNT) break;
  }
  return [...placeById.values()];
}
