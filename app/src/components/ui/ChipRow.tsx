import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
// React Native's ScrollView does not scroll inside a bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

/** One row that scrolls from edge to edge of the screen. Its padding makes room for shadows. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <View className="-my-2">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View className="flex-row gap-2 px-4 py-2">{children}</View>
      </ScrollView>
    </View>
  );
}
