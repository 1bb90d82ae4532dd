import { getCompassPoint, HOUR_MS, type AirQuality, type Wind } from '@waft/core';
import type { LayerState } from './layerState';

const STALE_AGE_MS = 3 * HOUR_MS;

export function isStale(reading: Wind | AirQuality, nowMs: number): boolean {
  return nowMs - Date.parse(reading.observedAt) > STALE_AGE_MS;
}

export function formatWindSpeed(wind: Wind): string {
  return `${Math.round(wind.speedMph)} mph`;
}

export function formatWindDirection(wind: Wind): string {
  if (wind.state === 'directional')
    return `From ${getCompassPoint(wind.directionDeg)} ${wind.directionDeg}°`;
  return wind.state === 'calm' ? 'Calm' : 'Variable';
}

function formatWind(wind: Wind): string {
  const direction = formatWindDirection(wind);
  return wind.state === 'calm' ? direction : `${direction} · ${formatWindSpeed(wind)}`;
}

function getStaleLabel(reading: Wind | AirQuality, nowMs: number): string {
  return isStale(reading, nowMs) ? ' · Stale' : '';
}

export function formatWindLayer({ data: wind, status }: LayerState<Wind>, nowMs: number): string {
  if (wind) return formatWind(wind) + getStaleLabel(wind, nowMs);
  return status === 'none_nearby' ? 'No wind station nearby' : 'Wind Unavailable';
}

export function formatAirQualityLayer(
  { data: airQuality, status }: LayerState<AirQuality>,
  nowMs: number,
): string {
  if (!airQuality) return status === 'none_nearby' ? 'AQI: No monitor nearby' : 'AQI Unavailable';
  // The category comes last, because a long one scrolls out of the row of chips.
  return `AQI ${airQuality.aqi}${getStaleLabel(airQuality, nowMs)} · ${airQuality.category}`;
}

/** AirNow's guidelines require the reporting agencies first. */
export function formatAirQualityCredit(airQuality: AirQuality): string {
  const agencies = airQuality.reportingAgencies.join(', ');
  return agencies ? `${agencies} and EPA AirNow` : 'EPA AirNow';
}
