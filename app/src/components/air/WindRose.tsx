import { View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { useTheme } from '@/hooks/useTheme';
import { formatPercent } from '@/utils/formatNumber';
import type { WindRoseData } from '@/utils/windHistory';

const SIZE = 172;
const OUTER_RADIUS = 68;
const LABEL_RADIUS = 79;
const LABEL_BASELINE_OFFSET = 4;
const PETAL_HALF_ANGLE_DEG = 20;

function getPoint(bearingDeg: number, radius: number) {
  const angle = (bearingDeg * Math.PI) / 180;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

function buildPetalPath(bearingDeg: number, radius: number): string {
  const start = getPoint(bearingDeg - PETAL_HALF_ANGLE_DEG, radius);
  const end = getPoint(bearingDeg + PETAL_HALF_ANGLE_DEG, radius);
  return `M 0 0 L ${start.x} ${start.y} A ${radius} ${radius} 0 0 1 ${end.x} ${end.y} Z`;
}

function describeRose({ sectors, calmFraction, variableFraction }: WindRoseData): string {
  const fractions = sectors
    .filter(({ fraction }) => fraction > 0)
    .map(({ compassPoint, fraction }) => `from ${compassPoint} ${formatPercent(fraction)}`);
  return `Wind by share of hours: ${[...fractions, `calm ${formatPercent(calmFraction)}`, `variable ${formatPercent(variableFraction)}`].join(', ')}`;
}

/** A petal's area is proportional to the fraction of hours with wind from its direction. */
export function WindRose({ rose }: { rose: WindRoseData }) {
  const { colors } = useTheme();
  const { sectors, prevailingSector } = rose;

  return (
    <View accessible role="img" aria-label={describeRose(rose)}>
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        {[1, 2, 3].map((ringNumber) => (
          <Circle
            key={ringNumber}
            r={(OUTER_RADIUS * ringNumber) / 3}
            fill="none"
            stroke={colors.border}
          />
        ))}
        {sectors.map(
          (sector, sectorIndex) =>
            sector.fraction > 0 && (
              <Path
                key={sector.compassPoint}
                d={buildPetalPath(
                  (sectorIndex * 360) / sectors.length,
                  OUTER_RADIUS * Math.sqrt(sector.fraction / prevailingSector.fraction),
                )}
                fill={sector === prevailingSector ? colors.wind : colors.windTint}
              />
            ),
        )}
        {['N', 'E', 'S', 'W'].map((letter, letterIndex) => {
          const { x, y } = getPoint(letterIndex * 90, LABEL_RADIUS);
          return (
            <SvgText
              key={letter}
              x={x}
              y={y + LABEL_BASELINE_OFFSET}
              textAnchor="middle"
              fontFamily="Inter_600SemiBold"
              fontSize={11}
              fill={colors.secondary}
            >
              {letter}
            </SvgText>
          );
        })}
      </Svg>
    </View>
  );
}
