import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { mergeClasses } from '@/utils/mergeClasses';

/** Fills the window and keeps its content below the status bar. */
export function Screen({ className, children }: PropsWithChildren<{ className?: string }>) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={mergeClasses('flex-1 bg-background', className)}
      style={{ paddingTop: insets.top }}
    >
      {children}
    </View>
  );
}
