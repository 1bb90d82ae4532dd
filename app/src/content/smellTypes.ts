import { MAX_STRENGTH, type Emoji, type Observation, type SmellType } from '@waft/core';
import type { GlyphName } from '@/theme/fonts';

interface SmellTypeContent {
  label: string;
  glyph: GlyphName;
  hint: string;
  /** Shown first in the emoji picker. */
  suggestedEmojis: Emoji[];
}

export const SMELL_TYPE_CONTENT: Record<SmellType, SmellTypeContent> = {
  chemical: {
    label: 'Chemical',
    glyph: 'flask',
    hint: 'Industrial, solvent, paint, plastic or chlorine',
    suggestedEmojis: ['🧪', '😷', '😵'],
  },
  sewage: {
    label: 'Sewage',
    glyph: 'pipe-leak',
    hint: 'Sewer, septic tank or drains',
    suggestedEmojis: ['🚽', '💩', '🤢'],
  },
  rotten: {
    label: 'Rotten',
    glyph: 'egg',
    hint: 'Sulfur, rotten eggs or decay',
    suggestedEmojis: ['🥚', '🤢', '😷'],
  },
  smoke: {
    label: 'Smoke',
    glyph: 'smoke',
    hint: 'Wood smoke, wildfire or something burning',
    suggestedEmojis: ['🔥', '💨', '😷'],
  },
  fuel: {
    label: 'Fuel',
    glyph: 'gas-station',
    hint: 'Gasoline, diesel, exhaust, tar or natural gas',
    suggestedEmojis: ['⛽', '🚚', '😷'],
  },
  animal: {
    label: 'Animal',
    glyph: 'paw',
    hint: 'Manure, livestock, fish or skunk',
    suggestedEmojis: ['🐄', '🐖', '🦨'],
  },
  garbage: {
    label: 'Garbage',
    glyph: 'trash-can',
    hint: 'Trash, dumpsters or compost',
    suggestedEmojis: ['🗑️', '🤢', '🐟'],
  },
  coffee: {
    label: 'Coffee',
    glyph: 'coffee',
    hint: 'Roasting or freshly brewed',
    suggestedEmojis: ['☕', '😋', '🥐', '😍', '😌', '👃'],
  },
  baking: {
    label: 'Baking',
    glyph: 'muffin',
    hint: 'Bread, cookies, chocolate or something sweet',
    suggestedEmojis: ['🍞', '🥐', '🍪', '🍫', '😋', '😍'],
  },
  flowers: {
    label: 'Flowers',
    glyph: 'flower-tulip',
    hint: 'Blossoms, cut grass or pine',
    suggestedEmojis: ['🌸', '🌹', '🌿', '🌲', '😌', '😍'],
  },
  food: {
    label: 'Food',
    glyph: 'silverware-fork-knife',
    hint: 'Cooking, grilling, frying or brewing',
    suggestedEmojis: ['🍕', '🍔', '🍖', '🍺', '🧅', '😋'],
  },
  other: {
    label: 'Other',
    glyph: 'dots-horizontal',
    hint: 'Anything else, or you can’t tell',
    suggestedEmojis: ['🤔', '👃', '💨'],
  },
};

export const DEFAULT_SUGGESTED_EMOJIS: Emoji[] = ['🤢', '😷', '🤔', '👃', '😋', '😍'];

export function formatReportTitle({ smellType, emojis }: Observation): string {
  return `${SMELL_TYPE_CONTENT[smellType].label} ${emojis.join('')}`.trim();
}

export function formatPleasantness(pleasant: boolean): string {
  return pleasant ? 'Pleasant' : 'Unpleasant';
}

export function formatStrength(strength: number): string {
  return `Strength ${strength} of ${MAX_STRENGTH}`;
}
