import { DAY_MS, HOUR_MS, MINUTE_MS } from '@waft/core';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

export function formatAge(timestamp: string, nowMs: number): string {
  // Another phone's clock can be ahead of this one.
  const ageMs = Math.max(0, nowMs - Date.parse(timestamp));
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < 2 * DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return `${Math.floor(ageMs / DAY_MS)} days ago`;
}

export function formatDateTime(timeMs: number): string {
  return format(timeMs, 'MMM d, h:mm a');
}

/** Omits the date when `timeMs` is on the same local day as `nowMs`. */
export function formatClockTime(timeMs: number, nowMs: number): string {
  return isSameDay(timeMs, nowMs) ? format(timeMs, 'h:mm a') : formatDateTime(timeMs);
}

export function formatMinutesAgo(minutesAgo: number): string {
  if (minutesAgo === 0) return 'Now';
  const hours = minutesAgo >= 60 ? `${Math.floor(minutesAgo / 60)} h ` : '';
  const minutes = minutesAgo % 60 > 0 ? `${minutesAgo % 60} min ` : '';
  return `${hours}${minutes}ago`;
}

export function formatOfflineMessage(loadedAtMs: number | null, nowMs: number): string {
  return loadedAtMs === null
    ? 'Offline – no saved data for this area'
    : `Offline – data from ${formatClockTime(loadedAtMs, nowMs)}`;
}
