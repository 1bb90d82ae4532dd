import { hex as getContrastRatio } from 'wcag-contrast';
import { FACILITY_COLORS, PIN_COLORS, THEME_COLORS } from './colors';
import { TONES } from './tones';

const BACKGROUNDS = ['background', 'surface', 'canvas', 'card', 'inset'];
const TEXT_COLORS = ['primary', 'secondary', 'link', 'success', 'warning', 'error'];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => BACKGROUNDS.map((background) => [text, background])),
  ...Object.values(TONES).flatMap(({ color, tint }) => [
    [color, tint],
    ['primary', tint],
  ]),
  ['primary', 'raised'],
  ['inverse', 'button'],
  ['inverse', 'danger'],
];

describe.each(Object.entries(THEME_COLORS))('%s theme', (_colorScheme, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s has a contrast of at least 4.5', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(Object.entries(FACILITY_COLORS))(
  'the %s glyph has a contrast of at least 4.5',
  (_category, color) => {
    expect(getContrastRatio(PIN_COLORS.outline, color)).toBeGreaterThanOrEqual(4.5);
  },
);
