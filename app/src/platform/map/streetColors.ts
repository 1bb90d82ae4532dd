/** Muted, so that the pins are the only saturated marks on the map. */
export const STREET_COLORS = {
  light: {
    land: '#EEF0F2',
    park: '#CFEBD5',
    water: '#B7DAF2',
    road: '#FFFFFF',
    highway: '#CDD4DF',
    boundary: '#B4BCC9',
    label: '#596273',
  },
  dark: {
    land: '#1B2432',
    park: '#1A3A31',
    water: '#173653',
    road: '#2E3A4C',
    highway: '#46546A',
    boundary: '#56647A',
    label: '#A7B0BF',
  },
};

export type StreetColors = typeof STREET_COLORS.light;
