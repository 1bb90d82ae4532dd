import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/theme/fonts';
import { TONES, type Tone } from '@/theme/tones';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'success' }: { icon: IconName; tone?: Tone }) {
  const { colors } = useTheme();
  return (
    <View
      className="h-10 w-10 items-center justify-center rounded-xl"
      style={{ backgroundColor: colors[TONES[tone].tint] }}
    >
      <Icon name={icon} color={TONES[tone].color} />
    </View>
  );
}
