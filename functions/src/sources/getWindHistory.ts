import type { RequestOf, ResponseOf } from '@waft/core';
import { resolveLayer, SOURCE_DEADLINE_MS } from './resolveLayer';
import type { SourceContext } from './SourceContext';
import { findStationReading } from './wind/findStationReading';
import { loadHourlyReadings } from './wind/loadHourlyReadings';
import { toWind } from './wind/toWind';

/** Returns the hourly series of the station that `getWind` uses, oldest first. */
export function getWindHistory(
  context: SourceContext,
  point: RequestOf<'getWindHistory'>,
): Promise<ResponseOf<'getWindHistory'>> {
  return resolveLayer(point, async () => {
    const signal = context.sourceClient.createTimeoutSignal(SOURCE_DEADLINE_MS);
    const { station } = await findStationReading(context, point);
    const { value, fetchedAt } = await loadHourlyReadings(context, station.id, signal);
    return {
      status: 'ok',
      data: value.map((reading) => toWind(reading, station, point)),
      fetchedAt,
    };
  });
}
