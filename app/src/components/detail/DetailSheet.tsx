import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { DETAIL_SHEET_HEIGHT_RATIO } from '@/components/map/mapLayout';
import { CloseButton } from '@/components/ui/CloseButton';
import { OverlaySheet } from '@/components/ui/OverlaySheet';
import { SheetHeadline } from '@/components/ui/SheetHeadline';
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
          <SheetHeadline title={title} subtitle={subtitle} />
        </View>
        <CloseButton onPress={clearSelection} />
      </View>
      {children}
    </OverlaySheet>
  );
}
