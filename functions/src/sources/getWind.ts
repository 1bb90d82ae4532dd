import type { RequestOf, ResponseOf } from '@waft/core';
import { resolveLayer } from './resolveLayer';
import type { SourceContext } from './SourceContext';
import { findStationReading } from './wind/findStationReading';
import { toWind } from './wind/toWind';

export function getWind(
  context: SourceContext,
  point: RequestOf<'getWind'>,
): Promise<ResponseOf<'getWind'>> {
  return resolveLayer(point, async () => {
    const { station, reading, fetchedAt } = await findStationReading(context, point);
    return { status: 'ok', data: toWind(reading, station, point), fetchedAt };
  });
}
