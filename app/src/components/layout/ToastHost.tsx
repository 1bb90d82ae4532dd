import { SECOND_MS } from '@waft/core';
import { useEffect } from 'react';
import { Pressable } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStores } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';
import { SHADOWS } from '@/theme/colors';
import { TONES } from '@/theme/tones';

const DURATION_MS = 4 * SECOND_MS;
const DURATION_WITH_ACTION_MS = 8 * SECOND_MS;
const TONE_ICONS = {
  success: 'checkmark-circle',
  warning: 'information-circle',
  error: 'alert-circle',
} as const;

export function ToastHost() {
  const store = useStores().toast;
  const toast = useStore(store);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message ?? null);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(store.hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, store]);

  if (!toast) return null;
  const { color, tint } = TONES[toast.tone];
  const { action } = toast;

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOut}
      style={{
        position: 'absolute',
        top: insets.top + 2,
        left: 12,
        right: 12,
      }}
    >
      <Pressable
        accessible={false}
        onPress={store.hideToast}
        className="min-h-14 flex-row flex-wrap content-center items-center justify-end gap-x-2.5 rounded-card px-4"
        style={{ backgroundColor: colors[tint], boxShadow: SHADOWS.floating }}
      >
        <Icon name={TONE_ICONS[toast.tone]} color={color} />
        <Text
          role="alert"
          size="sm"
          weight="semibold"
          color={color}
          className="grow basis-1/2 py-2.5"
        >
          {toast.message}
        </Text>
        {action && (
          <TextButton
            label={action.label}
            color="primary"
            onPress={() => {
              store.hideToast();
              action.onPress();
            }}
          />
        )}
      </Pressable>
    </Animated.View>
  );
}
