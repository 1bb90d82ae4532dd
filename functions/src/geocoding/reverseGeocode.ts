import type { RequestOf, ResponseOf } from '@waft/core';
import { getCityName } from './gazetteer/getCityName';
import type { GazetteerContext } from './GeocodingContext';
import { isInCoverage } from './isInCoverage';
import { formatTownLabel } from './placeLabels';

/**
 * Names a point after its nearest ZIP code. The nearest town center would often be a suburb's,
 * because a large city has one center but many ZIP codes.
 */
export async function reverseGeocode(
  { getGazetteer }: GazetteerContext,
  request: RequestOf<'reverseGeocode'>,
): Promise<ResponseOf<'reverseGeocode'>> {
  if (!(await isInCoverage(request))) return { isInCoverage: false, label: null };

  const [zipPoint] = getGazetteer().getSpatialIndex().findNearest(request, { maxCount: 1 });
  const label = zipPoint ? formatTownLabel(getCityName(zipPoint), zipPoint.stateCode) : null;
  return { isInCoverage: true, label };
}
