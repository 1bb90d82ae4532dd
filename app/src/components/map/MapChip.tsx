import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Skeleton';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { COMPACT_MAX_FONT_SCALE, Text } from '@/components/ui/Text';
import { SHADOWS } from '@/theme/colors';

interface MapChipProps {
  label: string;
  leading?: ReactNode;
  hint: string;
  onPress: () => void;
}

function ChipFrame({ children }: { children: ReactNode }) {
  return (
    <View
      className="my-1 h-9 flex-row items-center gap-1.5 rounded-full border border-border bg-background px-3"
      style={{ boxShadow: SHADOWS.floating }}
    >
      {children}
    </View>
  );
}

export function MapChip({ label, leading, hint, onPress }: MapChipProps) {
  return (
    <SpringPressable aria-label={label} accessibilityHint={hint} onPress={onPress}>
      <ChipFrame>
        {leading}
        <Text size="sm" weight="semibold" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {label}
        </Text>
      </ChipFrame>
    </SpringPressable>
  );
}

export function RetryMapChip({ label, onRetry }: { label: string; onRetry: () => void }) {
  return (
    <MapChip
      label={label}
      leading={<Icon name="refresh" size={16} color="error" />}
      hint="Tries again"
      onPress={onRetry}
    />
  );
}

export function LoadingMapChip({ label }: { label: string }) {
  return (
    <ChipFrame>
      <Skeleton label={label}>
        <View className="h-3 w-28 rounded-full bg-border" />
      </Skeleton>
    </ChipFrame>
  );
}
