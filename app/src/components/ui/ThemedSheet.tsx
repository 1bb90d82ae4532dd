import BottomSheet from '@gorhom/bottom-sheet';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '@/theme/colors';

export const SHEET_HANDLE_HEIGHT = 24;

function SheetBackground() {
  return (
    <View
      pointerEvents="none"
      className="absolute inset-0 rounded-t-sheet bg-background"
      style={{ boxShadow: SHADOWS.sheet }}
    />
  );
}

function SheetHandle() {
  return (
    <View className="items-center justify-center" style={{ height: SHEET_HANDLE_HEIGHT }}>
      <View className="h-1 w-10 rounded-full bg-border" />
    </View>
  );
}

/**
 * By default, VoiceOver reads the library's sheet as one element, and stops on its background
 * and handle, which it cannot operate.
 */
export function ThemedSheet(props: ComponentProps<typeof BottomSheet>) {
  return (
    <BottomSheet
      accessible={false}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      {...props}
    />
  );
}
