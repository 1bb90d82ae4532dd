import { MAX_STRENGTH, MIN_STRENGTH } from '@waft/core';
import { View } from 'react-native';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StepSlider } from '@/components/ui/StepSlider';
import { Text } from '@/components/ui/Text';

const STRENGTH_LABELS = [
  '1 · Faint',
  '2 · Light',
  '3 · Moderate',
  '4 · Strong',
  '5 · Overpowering',
];

export function StrengthField({
  strength,
  onChange,
}: {
  strength: number;
  onChange: (strength: number) => void;
}) {
  const valueText = STRENGTH_LABELS[strength - MIN_STRENGTH] ?? '';
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <SectionTitle title="Strength" />
        <Text weight="semibold">{valueText}</Text>
      </View>
      <StepSlider
        label="Strength"
        value={strength}
        valueText={valueText}
        minimumValue={MIN_STRENGTH}
        maximumValue={MAX_STRENGTH}
        step={1}
        onChange={onChange}
      />
    </View>
  );
}
