import {
  getAqiCategory,
  getDistanceMiles,
  HOUR_MS,
  type AirQuality,
  type Coordinates,
  type Pollutant,
} from '@waft/core';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { compareByObservedAt } from '../compareByObservedAt';
import { selectWithinRadius } from '../selectWithinRadius';
import type { AqiReading } from './fetchAqiReadings';
import type { Concentration } from './fetchConcentrations';
import { getPollutantName, NOWCAST_POLLUTANT_CODES, pollutantCodeSchema } from './pollutants';

export const MAX_MONITOR_DISTANCE_MILES = 50;
/** Either service can come from a stale cache. Values this far behind the other are not used. */
const MAX_LAG_MS = 3 * HOUR_MS;

type OverallAqi = Pick<AirQuality, 'aqi' | 'observedAt'>;

/** Per pollutant, prefers the monitor that AirNow chose for the AQI, then the nearest. */
function selectConcentrations(
  point: Coordinates,
  readings: AqiReading[],
  concentrations: Concentration[],
): Concentration[] {
  const nearbyConcentrations = selectWithinRadius(
    concentrations,
    point,
    MAX_MONITOR_DISTANCE_MILES,
  );
  return pollutantCodeSchema.options.flatMap((code) => {
    const monitorId = readings.find(({ pollutantCode }) => pollutantCode === code)?.monitorId;
    const candidates = nearbyConcentrations.filter(({ pollutantCode }) => pollutantCode === code);
    const aqiMonitorValue = candidates.find(({ monitorIds }) =>
      monitorIds.some((id) => id === monitorId),
    );
    return aqiMonitorValue ?? candidates[0] ?? [];
  });
}

/** The overall AQI is that of the worst pollutant. */
function findHighestAqi(
  values: { aqi: number | null; observedAt: string | null }[],
): OverallAqi | undefined {
  return values
    .flatMap(({ aqi, observedAt }) =>
      aqi === null || observedAt === null ? [] : { aqi, observedAt },
    )
    .sort((first, second) => second.aqi - first.aqi)[0];
}

function getReportedAqi(readings: AqiReading[], concentrations: Concentration[]) {
  const newestTime = concentrations.toSorted(compareByObservedAt).at(-1)?.observedAt ?? null;
  return findHighestAqi(
    readings.map(({ aqi, observedAt }) => ({ aqi, observedAt: observedAt ?? newestTime })),
  );
}

function getMonitorAqi(concentrations: Concentration[]) {
  return findHighestAqi(
    concentrations.filter(({ pollutantCode }) => NOWCAST_POLLUTANT_CODES.includes(pollutantCode)),
  );
}

/** Lists a pollutant by its AQI when it has no concentration. */
function listPollutants(
  point: Coordinates,
  readings: AqiReading[],
  concentrations: Concentration[],
): Pollutant[] {
  return pollutantCodeSchema.options.flatMap((code): Pollutant | [] => {
    const name = getPollutantName(code);
    const concentration = concentrations.find(({ pollutantCode }) => pollutantCode === code);
    if (concentration) {
      const { value, unit, monitorName } = concentration;
      const monitorDistanceMiles = getDistanceMiles(point, concentration);
      return { name, value, unit, monitorName, monitorDistanceMiles };
    }
    const reading = readings.find(({ pollutantCode }) => pollutantCode === code);
    if (!reading) return [];
    const { aqi, monitorName } = reading;
    return { name, value: aqi, unit: 'AQI', monitorName, monitorDistanceMiles: null };
  });
}

function isLagging(time: string, reference: OverallAqi | undefined): boolean {
  return (
    reference !== undefined && differenceInMilliseconds(reference.observedAt, time) >= MAX_LAG_MS
  );
}

/** Combines AirNow's two services. Returns null when neither gives an AQI with a time. */
export function buildAirQuality(
  point: Coordinates,
  cellReadings: AqiReading[],
  tileConcentrations: Concentration[],
): AirQuality | null {
  const selectedConcentrations = selectConcentrations(point, cellReadings, tileConcentrations);
  const readings = cellReadings.filter(
    ({ observedAt, fetchedAt }) =>
      !isLagging(observedAt ?? fetchedAt, getMonitorAqi(selectedConcentrations)),
  );
  const concentrations = selectedConcentrations.filter(
    ({ observedAt }) => !isLagging(observedAt, findHighestAqi(readings)),
  );

  const overallAqi = getReportedAqi(readings, concentrations) ?? getMonitorAqi(concentrations);
  if (!overallAqi) return null;

  const agencies = [...readings, ...concentrations].flatMap(({ agency }) => agency ?? []);
  return {
    ...overallAqi,
    category: getAqiCategory(overallAqi.aqi).name,
    pollutants: listPollutants(point, readings, concentrations),
    reportingAgencies: [...new Set(agencies)],
  };
}
