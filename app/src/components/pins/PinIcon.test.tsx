import { render, screen } from '@testing-library/react-native';
import { FACILITY_CATEGORIES } from '@waft/core';
import { loadAsync } from 'expo-font';
import { FONTS } from '@/theme/fonts';
import { PinIcon } from './PinIcon';

const PIN_KINDS = [
  'pleasant',
  'unpleasant',
  'mixed_reports',
  'superfund',
  'brownfield',
  'mixed_sites',
  ...FACILITY_CATEGORIES,
];

function renderGlyphs(kind) {
  render(<PinIcon kind={kind} size={32} />);
  return screen
    .getAllByText(/./u, { includeHiddenElements: true })
    .map((text) => text.children.join(''))
    .join('');
}

test('every kind of pin is recognizable without color, by its glyph', async () => {
  await loadAsync(FONTS);

  expect(new Set(PIN_KINDS.map(renderGlyphs)).size).toBe(PIN_KINDS.length);
});
