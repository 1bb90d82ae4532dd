import type { Coordinates } from '@waft/core';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import type { FacilityItem } from '@/utils/mapItem';
import { DetailLine } from './DetailLine';
import { RecordSheet } from './RecordSheet';

export function FacilitySheet({
  facility,
  origin,
}: {
  facility: FacilityItem;
  origin: Coordinates;
}) {
  return (
    <RecordSheet
      record={facility}
      origin={origin}
      disclaimer="Listed in public EPA records. Being nearby does not mean it is the cause of any smell."
    >
      {facility.isLocationApproximate && (
        <DetailLine
          icon={<Icon name="scan-outline" color="secondary" />}
          text="EPA lists this location as approximate."
        />
      )}
      <View className="gap-2 pt-1">
        <SectionTitle title="Environmental programs" />
        <View className="flex-row flex-wrap gap-2">
          {facility.programs.map((program) => (
            <Pill key={program} label={program} />
          ))}
          {facility.programs.length === 0 && <Text color="secondary">None on record</Text>}
        </View>
      </View>
    </RecordSheet>
  );
}
