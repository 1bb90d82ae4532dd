import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/theme/fonts';
import { TONES, type Tone } from '@/theme/tones';
import { Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
}

/** `children` are the notice's actions. */
export function Notice({
  message,
  tone = 'neutral',
  icon,
  children,
}: PropsWithChildren<NoticeProps>) {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : null);

  return (
    <View className="flex-row gap-2.5 rounded-tile p-3" style={{ backgroundColor: colors[tint] }}>
      <Icon
        name={icon ?? (isError ? 'alert-circle-outline' : 'information-circle-outline')}
        size={18}
        color={color}
      />
      <View className="flex-1">
        <Text
          role={isError ? 'alert' : undefined}
          size="sm"
          weight={tone === 'neutral' ? 'normal' : 'medium'}
          color={color}
        >
          {message}
        </Text>
        {children && <View className="-mb-3 flex-row flex-wrap gap-x-5">{children}</View>}
      </View>
    </View>
  );
}
