import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, subtitle, leading, trailing }: ScreenHeaderProps) {
  return (
    <View className="min-h-[60px] flex-row items-center gap-1 px-4 py-2">
      {leading}
      <View className="flex-1">
        <Text role="heading" size="xl" weight="bold">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text size="sm" color="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}
