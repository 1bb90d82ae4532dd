import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { DETAIL_SHEET_HEIGHT_RATIO } from '@/components/map/mapLayout';
import { CloseButton } from '@/components/ui/CloseButton';
import { OverlaySheet } from '@/components/ui/OverlaySheet';
import { COMPACT_MAX_FONT_SCALE, Text } from '@/components/ui/Text';
import { useStores } from '@/hooks/useRuntime';

interface DetailSheetProps {
  icon: ReactNode;
  title: string;
  subtitle: string;
}

export function DetailSheet({
  icon,
  title,
  subtitle,
  children,
}: PropsWithChildren<DetailSheetProps>) {
  const { clearSelection } = useStores().map;
  const { height } = useWindowDimensions();

  return (
    <OverlaySheet
      title={title}
      hasBackdrop={false}
      maxHeight={height * DETAIL_SHEET_HEIGHT_RATIO}
      onClose={clearSelection}
    >
      <View className="flex-row items-center gap-3">
        {icon}
        <View className="flex-1">
          <Text
            role="heading"
            size="lg"
            weight="semibold"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </Text>
          <Text size="sm" color="secondary">
            {subtitle}
          </Text>
        </View>
        <CloseButton onPress={clearSelection} />
      </View>
      {children}
    </OverlaySheet>
  );
}
