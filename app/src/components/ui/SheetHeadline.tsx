import { View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, Text } from './Text';

export function SheetHeadline({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <View className="gap-1">
      <Text
        role="heading"
        size="lg"
        weight="semibold"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {title}
      </Text>
      <Text size="sm" color="secondary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {subtitle}
      </Text>
    </View>
  );
}
