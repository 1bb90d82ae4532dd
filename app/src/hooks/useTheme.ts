import { createContext, use } from 'react';
import { THEME_COLORS, type ColorScheme } from '@/theme/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme() {
  const colorScheme = use(ColorSchemeContext);
  return { colorScheme, colors: THEME_COLORS[colorScheme] };
}
