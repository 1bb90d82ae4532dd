import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import { THEME_COLORS } from './src/theme/colors';

// ThemeScope assigns these variables.
const colors = Object.fromEntries(
  Object.keys(THEME_COLORS.light).map((name) => [name, `var(--${name})`]),
);

export default {
  content: ['./src/**/*.{ts,tsx}'],
  darkMode: 'class',
  presets: [nativewindPreset],
  // Each Inter weight is a separate family, and a fontWeight would select a system font on Android.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontSize: {
      xs: ['11px', '16px'],
      sm: ['13px', '18px'],
      base: ['15px', '21px'],
      lg: ['18px', '24px'],
      xl: ['24px', '30px'],
      '2xl': ['30px', '36px'],
    },
    extend: {
      borderRadius: { tile: '14px', card: '16px', sheet: '24px' },
      fontFamily: {
        normal: 'Inter_400Regular',
        medium: 'Inter_500Medium',
        semibold: 'Inter_600SemiBold',
        bold: 'Inter_700Bold',
      },
    },
  },
} satisfies Config;
