import type { FacilityCategory } from '@waft/core';
import { View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { FACILITY_CATEGORY_CONTENT } from '@/content/mapLabels';
import { FACILITY_COLORS, PIN_COLORS, SHADOWS } from '@/theme/colors';

export function FacilityPinIcon({ category, size }: { category: FacilityCategory; size: number }) {
  return (
    <View
      className="items-center justify-center border-[1.5px]"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: FACILITY_COLORS[category],
        borderColor: PIN_COLORS.outline,
        boxShadow: SHADOWS.pin,
      }}
    >
      <Glyph
        name={FACILITY_CATEGORY_CONTENT[category].glyph}
        size={Math.round(size * 0.58)}
        color={PIN_COLORS.outline}
      />
    </View>
  );
}
