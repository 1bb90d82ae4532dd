import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from './BackButton';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

export function InfoPage({ title, children }: PropsWithChildren<{ title: string }>) {
  const insets = useSafeAreaInsets();
  return (
    <Screen className="bg-canvas">
      <ScreenHeader title={title} leading={<BackButton />} />
      <ScrollView>
        <View className="px-4 pt-1" style={{ paddingBottom: insets.bottom + 24 }}>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}
