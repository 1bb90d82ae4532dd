import { ScrollView, View } from 'react-native';
import { PinIcon } from '@/components/pins/PinIcon';
import { EmptyState } from '@/components/ui/EmptyState';
import { AgencyNotice } from './AgencyNotice';

const ILLUSTRATION = (
  <View className="flex-row items-end">
    <PinIcon kind="pleasant" size={68} />
    <View className="-ml-3">
      <PinIcon kind="unpleasant" size={54} />
    </View>
  </View>
);

export function EmptyDiary() {
  return (
    <ScrollView contentContainerClassName="grow px-4 pb-9">
      <View className="-mx-4 grow justify-center">
        <EmptyState
          icon={ILLUSTRATION}
          title="No reports yet — tap + to add one."
          message="Good smells count too."
        />
      </View>
      <AgencyNotice />
    </ScrollView>
  );
}
