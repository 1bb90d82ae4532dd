import { z } from 'zod';

export const MAX_EMOJI_COUNT = 3;

/**
 * The only values that `emojis` accepts, so that the field cannot carry text.
 * Stored reports are parsed against it: add entries, never remove one.
 */
// prettier-ignore
export const EMOJI_PALETTE = [
  '🤢', '🤮', '😷', '😖', '🤧', '😵', '🤔', '👃',
  '💨', '🥚', '💩', '🚽', '🗑️', '🐟', '🦨', '🐄',
  '🐖', '🐓', '🔥', '🚬', '⛽', '🚚', '🧪', '🧅',
  '😋', '😍', '😊', '😌', '☕', '🥐', '🍞', '🍪',
  '🍫', '🍕', '🍔', '🍖', '🍺', '🌸', '🌹', '🌿',
  '🌲', '🌊',
] as const;

export const emojiSchema = z.enum(EMOJI_PALETTE, { error: 'Expected an entry of EMOJI_PALETTE' });

export type Emoji = z.infer<typeof emojiSchema>;
