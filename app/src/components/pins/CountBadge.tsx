import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { PIN_COLORS } from '@/theme/colors';

/** Sits in the top right corner of its parent. */
export function CountBadge({ count }: { count: number }) {
  return (
    <View
      className="absolute right-0 top-0 h-5 min-w-5 items-center justify-center rounded-full border px-1"
      style={{ backgroundColor: PIN_COLORS.badge, borderColor: PIN_COLORS.outline }}
    >
      <Text size="xs" weight="bold" color="inverse" allowFontScaling={false} numberOfLines={1}>
        {count}
      </Text>
    </View>
  );
}
