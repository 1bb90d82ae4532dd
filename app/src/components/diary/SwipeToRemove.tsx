import type { PropsWithChildren } from 'react';
import { Pressable } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '@/components/ui/Icon';
import { COMPACT_MAX_FONT_SCALE, Text } from '@/components/ui/Text';

export function SwipeToRemove({
  label,
  onRemove,
  children,
}: PropsWithChildren<{ label: string; onRemove: () => void }>) {
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Pressable
          role="button"
          aria-label={label}
          // The 1 pt margin keeps the red from showing around the card's rounded corners.
          className="m-px ml-2 w-[88px] items-center justify-center gap-1 rounded-card bg-danger active:opacity-80"
          onPress={() => {
            swipeable.close();
            onRemove();
          }}
        >
          <Icon name="trash-outline" color="inverse" />
          <Text
            size="sm"
            weight="semibold"
            color="inverse"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            Remove
          </Text>
        </Pressable>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}
