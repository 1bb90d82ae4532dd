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

export function formatWind(wind: Wind): string {
  const direction = formatWindDirection(wind);
  return wind.state === 'calm' ? direction : `${direction} · ${formatWindSpeed(wind)}`;
}

function appendStaleLabel(label: string, reading: Wind | AirQuality, nowMs: number): string {
  return isStale(reading, nowMs) ? `${label} · Stale` : label;
}

export function formatWindLayer({ data: wind, status }: LayerState<Wind>, nowMs: number): string {
  if (wind) return appendStaleLabel(formatWind(wind), wind, nowMs);
  return status === 'none_nearby' ? 'No wind station nearby' : 'Wind Unavailable';
}

export function formatAirQualityLayer(
  { data: airQuality, status }: LayerState<AirQuality>,
  nowMs: number,
): string {
  if (airQuality)
    return appendStaleLabel(`AQI ${airQuality.aqi} · ${airQuality.category}`, airQuality, nowMs);
  return status === 'none_nearby' ? 'AQI: No monitor nearby' : 'AQI Unavailable';
}

/** AirNow's guidelines require the reporting agencies first. */
export function formatAirQualityCredit(airQuality: AirQuality | null): string {
  const agencies = airQuality?.reportingAgencies.join(', ');
  return agencies ? `${agencies} and EPA AirNow` : 'EPA AirNow';
}
