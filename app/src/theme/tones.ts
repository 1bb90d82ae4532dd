import type { ColorName } from './colors';

/** The text color and background of each kind of message. */
export const TONES = {
  neutral: { color: 'secondary', tint: 'inset' },
  success: { color: 'success', tint: 'successTint' },
  warning: { color: 'warning', tint: 'warningTint' },
  error: { color: 'error', tint: 'errorTint' },
} as const satisfies Record<string, { color: ColorName; tint: ColorName }>;

export type Tone = keyof typeof TONES;
