import { AQI_CATEGORIES, getAqiCategory } from '@waft/core';
import { View } from 'react-native';

/** One segment per category, with a marker at the position of `aqi` inside its segment. */
export function AqiScale({ aqi }: { aqi: number }) {
  return (
    <View aria-hidden className="flex-row gap-0.5 px-1 py-1.5">
      {AQI_CATEGORIES.map((category, categoryIndex) => {
        const minAqi = AQI_CATEGORIES[categoryIndex - 1]?.maxAqi ?? 0;
        const fraction = Math.min((aqi - minAqi) / (category.maxAqi - minAqi), 1);
        const isCurrent = category === getAqiCategory(aqi);
        return (
          <View
            key={category.name}
            className="h-1.5 flex-1 rounded-full"
            style={{ backgroundColor: category.color, zIndex: isCurrent ? 1 : 0 }}
          >
            {isCurrent && (
              <View
                className="absolute -top-[5px] -ml-2 h-4 w-4 rounded-full border-[3px] border-primary bg-card"
                style={{ left: `${fraction * 100}%` }}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}
