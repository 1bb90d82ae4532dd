import { getAqiCategory } from '@waft/core';
import { View } from 'react-native';

export function AqiDot({ aqi }: { aqi: number }) {
  return (
    <View
      className="h-3.5 w-3.5 rounded-full border border-control"
      style={{ backgroundColor: getAqiCategory(aqi).color }}
    />
  );
}
