import { FACILITY_CATEGORIES } from '@waft/core';
import { useWindowDimensions, View } from 'react-native';
import { PinIcon } from '@/components/pins/PinIcon';
import { Icon } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { FACILITY_CATEGORY_CONTENT } from '@/content/mapLabels';
import { useSettings } from '@/hooks/useSettings';
import { toggleValue } from '@/utils/toggleValue';

/** At the default text size, a narrower window cannot fit "Wastewater" in half a row. */
const TWO_COLUMN_MIN_WIDTH = 350;

export function CategoryGrid() {
  const { settings, changeSettings } = useSettings();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= TWO_COLUMN_MIN_WIDTH;

  return (
    <View className="-mx-1 -mt-1 flex-row flex-wrap">
      {FACILITY_CATEGORIES.map((category) => {
        const { label } = FACILITY_CATEGORY_CONTENT[category];
        const isChecked = settings.categories.includes(category);
        return (
          <SpringPressable
            key={category}
            role="checkbox"
            aria-label={label}
            aria-checked={isChecked}
            containerClassName={hasTwoColumns ? 'w-1/2 p-1' : 'w-full p-1'}
            className="min-h-[52px] flex-row items-center gap-2 rounded-tile border border-border px-2 py-1"
            onPress={() =>
              changeSettings(({ categories }) => ({
                categories: toggleValue(categories, category),
              }))
            }
          >
            <PinIcon kind={category} size={28} />
            <Text size="sm" weight="medium" className="-mr-1.5 flex-1">
              {label}
            </Text>
            <Icon
              name={isChecked ? 'checkbox' : 'square-outline'}
              color={isChecked ? 'link' : 'secondary'}
            />
          </SpringPressable>
        );
      })}
    </View>
  );
}
