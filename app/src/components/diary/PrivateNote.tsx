import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function PrivateNote({ note }: { note: string }) {
  if (note === '') return null;
  return (
    <View className="flex-row gap-2.5 rounded-tile bg-inset p-3">
      <Icon name="lock-closed-outline" size={18} color="secondary" />
      <Text size="sm" className="flex-1">
        {note}
      </Text>
    </View>
  );
}
