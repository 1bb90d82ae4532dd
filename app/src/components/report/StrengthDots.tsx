import { MAX_STRENGTH, type Observation } from '@waft/core';
import { View } from 'react-native';
import { formatStrength } from '@/content/smellTypes';
import { useTheme } from '@/hooks/useTheme';
import { PIN_COLORS } from '@/theme/colors';

export function StrengthDots({ report, dotSize = 7 }: { report: Observation; dotSize?: number }) {
  const { colors } = useTheme();
  const filledColor = report.pleasant ? PIN_COLORS.pleasant : PIN_COLORS.unpleasant;
  return (
    <View
      accessible
      role="img"
      aria-label={formatStrength(report.strength)}
      className="flex-row gap-[3px]"
    >
      {Array.from({ length: MAX_STRENGTH }, (_, dotIndex) => (
        <View
          key={dotIndex}
          className="rounded-full"
          style={[
            { width: dotSize, height: dotSize },
            dotIndex < report.strength
              ? { backgroundColor: filledColor }
              : { borderWidth: 1, borderColor: colors.control },
          ]}
        />
      ))}
    </View>
  );
}
