import type { Observation, SmellReport } from '@waft/core';
import type { OwnReport } from '@/stores/ownReports.store';

type SharedFields = Observation & Pick<SmellReport, 'id' | 'approxLat' | 'approxLon'>;

export function createOwnReport(fields: SharedFields): OwnReport {
  return {
    id: fields.id,
    smellType: fields.smellType,
    pleasant: fields.pleasant,
    strength: fields.strength,
    emojis: fields.emojis,
    observedAt: fields.observedAt,
    approxLat: fields.approxLat,
    approxLon: fields.approxLon,
    status: 'unsent',
    failure: null,
    note: '',
    utcOffsetMinutes: -new Date(fields.observedAt).getTimezoneOffset(),
    placeLabel: null,
    wind: null,
  };
}
