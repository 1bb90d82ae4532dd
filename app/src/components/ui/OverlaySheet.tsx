import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';
import { useStores } from '@/hooks/useRuntime';
import { ThemedSheet } from './ThemedSheet';

const FADE_DURATION_MS = 150;
const MIN_TOP_GAP = 24;

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});

interface OverlaySheetProps {
  /** Announced to screen reader users when the sheet opens. */
  title: string;
  /** The backdrop dims the screen behind the sheet and blocks touches on it. */
  hasBackdrop?: boolean;
  maxHeight?: number;
  /** Stays below the scrolling content, and fixes the sheet at its maximum height. */
  footer?: ReactNode;
  onClose: () => void;
}

/** A sheet over the whole window, tab bar included. It is open for as long as it is mounted. */
export function OverlaySheet({
  title,
  hasBackdrop = true,
  maxHeight = Infinity,
  footer,
  onClose,
  children,
}: PropsWithChildren<OverlaySheetProps>) {
  const { openSheetCount } = useStores();
  const insets = useSafeAreaInsets();
  const height = Math.min(maxHeight, useWindowDimensions().height - insets.top - MIN_TOP_GAP);
  const isScreenFocused = useIsFocused();
  useBackButton(onClose);
  useAnnouncement(title);

  useEffect(() => {
    if (!isScreenFocused) return;
    openSheetCount.setState((count) => count + 1);
    return () => openSheetCount.setState((count) => count - 1);
  }, [isScreenFocused, openSheetCount]);

  if (!isScreenFocused) return null;
  return (
    <Portal>
      <Animated.View
        entering={FadeIn.duration(FADE_DURATION_MS)}
        exiting={FadeOut.duration(FADE_DURATION_MS)}
        style={styles.overlay}
        onAccessibilityEscape={onClose}
      >
        {hasBackdrop && (
          <Pressable accessible={false} className="absolute inset-0 bg-scrim" onPress={onClose} />
        )}
        <ThemedSheet
          enablePanDownToClose
          enableDynamicSizing={!footer}
          maxDynamicContentSize={height}
          snapPoints={footer ? [height] : undefined}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <View
              className="gap-3 px-4"
              style={{ paddingBottom: footer ? 16 : insets.bottom + 16 }}
            >
              {children}
            </View>
          </BottomSheetScrollView>
          {footer}
        </ThemedSheet>
      </Animated.View>
    </Portal>
  );
}
