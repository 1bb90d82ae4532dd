import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { PIN_COLORS } from '@/theme/colors';
import type { SitePinKind } from '@/utils/pin';

const HEXAGON_POINTS = '16,3 27.3,9.5 27.3,22.5 16,29 4.7,22.5 4.7,9.5';

const APPEARANCES = {
  superfund: { letters: 'S', fontScale: 0.42, fill: PIN_COLORS.site, color: PIN_COLORS.outline },
  brownfield: { letters: 'B', fontScale: 0.42, fill: PIN_COLORS.siteTint, color: PIN_COLORS.site },
  mixed_sites: { letters: 'SB', fontScale: 0.34, fill: PIN_COLORS.site, color: PIN_COLORS.outline },
};

export function SitePinIcon({ kind, size }: { kind: SitePinKind; size: number }) {
  const { letters, fontScale, fill, color } = APPEARANCES[kind];
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <View className="absolute inset-0">
        <Svg width={size} height={size} viewBox="0 0 32 32">
          <Polygon
            points={HEXAGON_POINTS}
            stroke={PIN_COLORS.outline}
            strokeWidth={5}
            strokeLinejoin="round"
          />
          <Polygon
            points={HEXAGON_POINTS}
            fill={fill}
            stroke={PIN_COLORS.site}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Text
        weight="bold"
        allowFontScaling={false}
        style={{ color, fontSize: size * fontScale, lineHeight: size * 0.6 }}
      >
        {letters}
      </Text>
    </View>
  );
}
