import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { Text } from './Text';

export interface RowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Row({ title, titleColor, subtitle, leading, trailing }: RowProps) {
  return (
    <View className="min-h-11 flex-row items-center gap-3 py-2">
      {leading}
      <View className="flex-1">
        <Text weight="semibold" color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text size="sm" color="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}
