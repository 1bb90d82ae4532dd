import { Fragment } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { PIN_COLORS } from '@/theme/colors';
import { formatCount } from '@/utils/formatNumber';
import type { HistogramBin } from '@/utils/reportHistograms';

const PLOT_HEIGHT = 80;
const AXIS_HEIGHT = 20;
const BAR_WIDTH_RATIO = 0.7;

function getTotalCount(bin: HistogramBin): number {
  return bin.pleasantCount + bin.unpleasantCount;
}

function describeBins(bins: HistogramBin[]): string {
  return bins
    .filter((bin) => getTotalCount(bin) > 0)
    .map((bin) => `${bin.label}: ${bin.unpleasantCount} unpleasant, ${bin.pleasantCount} pleasant`)
    .join('; ');
}

/** Stacked bars, pleasant above unpleasant. At least one bin must have a report. */
export function Histogram({ title, bins }: { title: string; bins: HistogramBin[] }) {
  const { colors } = useTheme();
  const peakBin = bins.reduce((peak, bin) =>
    getTotalCount(bin) > getTotalCount(peak) ? bin : peak,
  );
  const heightPerReport = PLOT_HEIGHT / getTotalCount(peakBin);
  const binWidthPercent = 100 / bins.length;

  return (
    <View accessible role="img" aria-label={`${title}. ${describeBins(bins)}`}>
      <Text weight="semibold">{title}</Text>
      <Text size="sm" color="secondary" className="pb-3">
        Peak: {peakBin.label}, with {formatCount(getTotalCount(peakBin), 'report')}
      </Text>
      <Svg width="100%" height={PLOT_HEIGHT + AXIS_HEIGHT}>
        <Line x1="0" x2="100%" y1={0.5} y2={0.5} stroke={colors.border} strokeDasharray="3 4" />
        <Line x1="0" x2="100%" y1={PLOT_HEIGHT} y2={PLOT_HEIGHT} stroke={colors.border} />
        {bins.map((bin, binIndex) => {
          const centerPercent = (binIndex + 0.5) * binWidthPercent;
          const barWidthPercent = binWidthPercent * BAR_WIDTH_RATIO;
          const barProps = {
            x: `${centerPercent - barWidthPercent / 2}%`,
            width: `${barWidthPercent}%`,
            rx: 3,
            stroke: colors.card,
          };
          const unpleasantHeight = bin.unpleasantCount * heightPerReport;
          const pleasantHeight = bin.pleasantCount * heightPerReport;
          return (
            <Fragment key={bin.label}>
              <Rect
                {...barProps}
                y={PLOT_HEIGHT - unpleasantHeight}
                height={unpleasantHeight}
                fill={PIN_COLORS.unpleasant}
              />
              <Rect
                {...barProps}
                y={PLOT_HEIGHT - unpleasantHeight - pleasantHeight}
                height={pleasantHeight}
                fill={PIN_COLORS.pleasant}
              />
              {bin.axisLabel !== null && (
                <SvgText
                  x={`${centerPercent}%`}
                  y={PLOT_HEIGHT + 16}
                  textAnchor="middle"
                  fontFamily="Inter_500Medium"
                  fontSize={11}
                  fill={colors.secondary}
                >
                  {bin.axisLabel}
                </SvgText>
              )}
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}
