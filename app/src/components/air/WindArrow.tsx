import type { Wind } from '@waft/core';
import { View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { useTheme } from '@/hooks/useTheme';

/** Points where the air travels, which is opposite to `wind.directionDeg`. */
export function WindArrow({ wind, size = 16 }: { wind: Wind; size?: number }) {
  const { colors } = useTheme();
  if (wind.state !== 'directional') {
    return (
      <Glyph
        name={wind.state === 'calm' ? 'circle-double' : 'weather-windy'}
        size={size}
        color={colors.wind}
      />
    );
  }
  return (
    <View
      testID="wind-arrow"
      style={{ transform: [{ rotate: `${(wind.directionDeg + 180) % 360}deg` }] }}
    >
      <Glyph name="navigation" size={size} color={colors.wind} />
    </View>
  );
}
