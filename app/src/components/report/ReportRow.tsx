import { View } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { COMPACT_MAX_FONT_SCALE, Text } from '@/components/ui/Text';
import { formatPleasantness, formatReportTitle, formatStrength } from '@/content/smellTypes';
import { useNow } from '@/hooks/useNow';
import { formatAge } from '@/utils/formatTime';
import { isOwnReport, type ReportItem } from '@/utils/mapItem';
import { SmellTile } from './SmellTile';
import { StrengthDots } from './StrengthDots';

interface ReportRowProps {
  report: ReportItem;
  offset: string;
  onPress: () => void;
}

export function ReportRow({ report, offset, onPress }: ReportRowProps) {
  const age = formatAge(report.observedAt, useNow());
  const title = formatReportTitle(report);
  const detail = isOwnReport(report) ? `${offset} · Yours` : offset;
  const label = [
    title,
    formatPleasantness(report.pleasant),
    formatStrength(report.strength),
    detail,
    report.isPending ? 'Pending' : age,
  ].join(', ');

  return (
    <SpringPressable
      aria-label={label}
      className="flex-row items-center gap-3 py-2"
      onPress={onPress}
    >
      <SmellTile report={report} size={40} />
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <StrengthDots report={report} />
          <Text size="sm" color="secondary">
            {detail}
          </Text>
        </View>
      </View>
      {report.isPending ? (
        <Pill tone="warning" label="Pending" />
      ) : (
        <Text size="sm" color="secondary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {age}
        </Text>
      )}
    </SpringPressable>
  );
}
