import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import type { PropsWithChildren } from 'react';
import { useColorScheme, View } from 'react-native';
import { ColorSchemeContext } from '@/hooks/useTheme';
import { THEME_COLORS } from '@/theme/colors';

const CSS_VARIABLES = { light: vars(THEME_COLORS.light), dark: vars(THEME_COLORS.dark) };

/** Provides the system's color scheme to `useTheme` and to the color classes. */
export function ThemeScope({ children }: PropsWithChildren) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style="auto" />
      <View className="flex-1 overflow-hidden bg-background" style={CSS_VARIABLES[colorScheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
