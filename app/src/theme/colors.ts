const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F7F8FA',
  canvas: '#F7F8FA',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  inset: '#F3F4F6',
  border: '#E5E7EB',
  control: '#98A2B3',
  scrim: '#00000073',
  primary: '#111827',
  secondary: '#667085',
  accent: '#10B981',
  fab: '#059669',
  button: '#047857',
  danger: '#DC2626',
  inverse: '#FFFFFF',
  link: '#047857',
  success: '#065F46',
  successTint: '#D1FAE5',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  error: '#B91C1C',
  errorTint: '#FEE2E2',
  wind: '#2563EB',
  windTint: '#BFDBFE',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: '#111827',
  surface: '#1F2937',
  canvas: '#111827',
  card: '#1F2937',
  raised: '#4B5563',
  inset: '#2A3441',
  border: '#374151',
  control: '#6B7280',
  scrim: '#000000A6',
  primary: '#F9FAFB',
  secondary: '#9CA3AF',
  link: '#34D399',
  success: '#6EE7B7',
  successTint: '#064E3B',
  warning: '#FCD34D',
  warningTint: '#451A03',
  error: '#FCA5A5',
  errorTint: '#450A0A',
  wind: '#60A5FA',
  windTint: '#2B4A7E',
};

/** `surface` sits on `background`, `card` on `canvas`, and `inset` on any of them. */
export const THEME_COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export type ColorScheme = keyof typeof THEME_COLORS;

/** Pin colors do not follow the color scheme, so that they also read on satellite imagery. */
export const PIN_COLORS = {
  pleasant: '#16A34A',
  unpleasant: '#F59E0B',
  unpleasantOutline: '#D97706',
  mixed: '#64748B',
  site: '#3730A3',
  siteTint: '#E0E7FF',
  outline: '#FFFFFF',
  ring: '#8A94A6',
  badge: '#111827',
  selectionHalo: '#A7F3D0F0',
};

export const PENDING_PIN_OPACITY = 0.6;

export const FACILITY_COLORS = {
  wastewater: '#0369A1',
  landfill: '#78350F',
  farm_animal: '#4D7C0F',
  paper_mill: '#0F766E',
  rendering: '#9F1239',
  refinery: '#6D28D9',
  asphalt: '#1F2937',
  brewery_distillery: '#A21CAF',
  food_processing: '#C2410C',
  other: PIN_COLORS.mixed,
};

export const SHADOWS = {
  pin: '0px 1px 3px rgba(17, 24, 39, 0.35)',
  floating: '0px 2px 8px rgba(17, 24, 39, 0.14)',
  sheet: '0px -4px 16px rgba(17, 24, 39, 0.12)',
  fab: '0px 6px 14px rgba(5, 150, 105, 0.35)',
};
