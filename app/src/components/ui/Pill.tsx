import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { TONES, type Tone } from '@/theme/tones';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  leading?: ReactNode;
}

export function Pill({ label, tone = 'neutral', leading }: PillProps) {
  const { colors } = useTheme();
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-card px-2 py-1"
      style={{ backgroundColor: colors[TONES[tone].tint] }}
    >
      {leading}
      <Text
        className="shrink"
        size="sm"
        weight="semibold"
        color={tone === 'neutral' ? 'primary' : TONES[tone].color}
      >
        {label}
      </Text>
    </View>
  );
}
