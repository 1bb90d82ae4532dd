import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Holds a screen's main action above the home bar. */
export function BottomBar({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="gap-2 border-t border-border bg-background px-4 pt-3"
      style={{ paddingBottom: insets.bottom + 12 }}
    >
      {children}
    </View>
  );
}
