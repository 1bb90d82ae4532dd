import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

export function DetailLine({ icon, text }: { icon: ReactNode; text: string }) {
  return (
    <View className="flex-row items-center gap-2.5">
      <View className="w-5 items-center">{icon}</View>
      <Text className="flex-1">{text}</Text>
    </View>
  );
}
