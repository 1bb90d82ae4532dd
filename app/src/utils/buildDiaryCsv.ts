import { getCompassPoint, MINUTE_MS, type Wind } from '@waft/core';
import { unparse } from 'papaparse';
import { formatPleasantness, SMELL_TYPE_CONTENT } from '@/content/smellTypes';
import type { OwnReport } from '@/stores/ownReports.store';
import { formatWindDirection } from './formatConditions';

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a formula after whitespace or with a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@]/;

/** The offset has its own column, because spreadsheets read a time with an offset as text. */
function formatLocalTime({ observedAt, utcOffsetMinutes }: OwnReport): string {
  const wallClock = new Date(Date.parse(observedAt) + utcOffsetMinutes * MINUTE_MS).toISOString();
  return `${wallClock.slice(0, 10)} ${wallClock.slice(11, 16)}`;
}

function formatUtcOffset({ utcOffsetMinutes }: OwnReport): string {
  const hours = String(Math.floor(Math.abs(utcOffsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(utcOffsetMinutes) % 60).padStart(2, '0');
  return `UTC${utcOffsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

function formatWindOrigin(wind: Wind): string {
  return wind.state === 'directional'
    ? getCompassPoint(wind.directionDeg)
    : formatWindDirection(wind);
}

const COLUMNS: Record<string, (report: OwnReport) => string | number | null | undefined> = {
  'Local time': formatLocalTime,
  'UTC offset': formatUtcOffset,
  Place: (report) => report.placeLabel,
  Latitude: (report) => report.approxLat,
  Longitude: (report) => report.approxLon,
  Smell: (report) => SMELL_TYPE_CONTENT[report.smellType].label,
  'Strength (1-5)': (report) => report.strength,
  Pleasantness: (report) => formatPleasantness(report.pleasant),
  'Wind from': ({ wind }) => wind && formatWindOrigin(wind),
  'Wind direction (degrees)': ({ wind }) => wind?.directionDeg,
  'Wind speed (mph)': ({ wind }) => wind?.speedMph,
};

export function buildDiaryCsv(reports: OwnReport[]): string {
  const cellGetters = Object.values(COLUMNS);
  const data = reports.map((report) => cellGetters.map((getCell) => getCell(report)));
  return (
    BYTE_ORDER_MARK +
    unparse({ fields: Object.keys(COLUMNS), data }, { escapeFormulae: FORMULA_PATTERN })
  );
}
