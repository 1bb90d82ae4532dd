import { View } from 'react-native';
import { Skeleton } from './Skeleton';

export function SkeletonRows({ label, rowCount = 4 }: { label: string; rowCount?: number }) {
  return (
    <Skeleton label={label}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} className="flex-row items-center gap-3 py-2">
          <View className="h-10 w-10 rounded-xl bg-border" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-3/5 rounded-full bg-border" />
            <View className="h-3 w-2/5 rounded-full bg-border" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
