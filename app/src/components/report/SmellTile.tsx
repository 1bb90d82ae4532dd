import type { Observation } from '@waft/core';
import { View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { SMELL_TYPE_CONTENT } from '@/content/smellTypes';
import { useTheme } from '@/hooks/useTheme';
import { TONES } from '@/theme/tones';

export function SmellTile({ report, size }: { report: Observation; size: number }) {
  const { colors } = useTheme();
  const { color, tint } = TONES[report.pleasant ? 'success' : 'warning'];
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[tint] }}
    >
      <Glyph
        name={SMELL_TYPE_CONTENT[report.smellType].glyph}
        size={Math.round(size * 0.56)}
        color={colors[color]}
      />
    </View>
  );
}
