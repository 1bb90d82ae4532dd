import { View } from 'react-native';
import { SHADOWS } from '@/theme/colors';
import { mergeClasses } from '@/utils/mergeClasses';
import { SpringPressable } from './SpringPressable';
import { TAB_ROLE } from './tabRole';
import { COMPACT_MAX_FONT_SCALE, Text } from './Text';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" className="flex-row items-center rounded-sheet bg-inset">
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <SpringPressable
            key={value}
            role={TAB_ROLE}
            aria-label={label}
            aria-selected={isSelected}
            containerClassName="shrink grow"
            className="p-1"
            onPress={() => onSelect(value)}
          >
            <View
              className={mergeClasses(
                'min-h-9 justify-center rounded-full px-2',
                isSelected ? 'bg-raised' : 'bg-inset',
              )}
              style={isSelected && { boxShadow: SHADOWS.floating }}
            >
              <Text
                size="sm"
                weight="semibold"
                color={isSelected ? 'primary' : 'secondary'}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                className="text-center"
              >
                {label}
              </Text>
            </View>
          </SpringPressable>
        );
      })}
    </View>
  );
}
