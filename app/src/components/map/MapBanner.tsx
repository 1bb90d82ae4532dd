import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { COMPACT_MAX_FONT_SCALE, Text } from '@/components/ui/Text';
import { SHADOWS } from '@/theme/colors';
import type { IconName } from '@/theme/fonts';
import { mergeClasses } from '@/utils/mergeClasses';

interface MapBannerProps {
  icon: IconName;
  message: string;
  isWarning?: boolean;
}

export function MapBanner({ icon, message, isWarning = false }: MapBannerProps) {
  const color = isWarning ? 'warning' : 'primary';
  return (
    <View
      className={mergeClasses(
        'mx-4 my-1 flex-row items-center gap-2 rounded-tile px-3 py-2.5',
        isWarning ? 'bg-warningTint' : 'bg-background',
      )}
      style={{ boxShadow: SHADOWS.floating }}
    >
      <Icon name={icon} size={18} color={color} />
      <Text
        size="sm"
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        className="flex-1"
      >
        {message}
      </Text>
    </View>
  );
}
