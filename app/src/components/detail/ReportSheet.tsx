import type { Coordinates, Wind } from '@waft/core';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SmellTile } from '@/components/report/SmellTile';
import { StrengthDots } from '@/components/report/StrengthDots';
import { Text } from '@/components/ui/Text';
import { formatPleasantness, SMELL_TYPE_CONTENT } from '@/content/smellTypes';
import { useNow } from '@/hooks/useNow';
import { formatOffset } from '@/utils/formatDistance';
import { formatAge } from '@/utils/formatTime';
import type { ReportItem } from '@/utils/mapItem';
import { DetailSheet } from './DetailSheet';
import { ReportWindLine } from './ReportWindLine';

export interface ReportSheetProps {
  report: ReportItem;
  origin: Coordinates;
}

function FactTile({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View className="grow gap-0.5 rounded-tile bg-surface px-3 py-2.5">
      <Text size="sm" color="secondary">
        {label}
      </Text>
      <View className="min-h-6 justify-center">{children}</View>
    </View>
  );
}

/** What every report shows. `children` are the notices and actions. */
export function ReportSheet({
  report,
  origin,
  storedWind = null,
  children,
}: PropsWithChildren<ReportSheetProps & { storedWind?: Wind | null }>) {
  const nowMs = useNow();
  return (
    <DetailSheet
      icon={<SmellTile report={report} size={48} />}
      title={SMELL_TYPE_CONTENT[report.smellType].label}
      subtitle={`${formatAge(report.observedAt, nowMs)} · ${formatOffset(origin, report)}`}
    >
      <View className="flex-row flex-wrap gap-1.5">
        <FactTile label="Strength">
          <StrengthDots report={report} dotSize={10} />
        </FactTile>
        <FactTile label="Smell">
          <Text size="sm" weight="semibold" color={report.pleasant ? 'success' : 'warning'}>
            {formatPleasantness(report.pleasant)}
          </Text>
        </FactTile>
        {report.emojis.length > 0 && (
          <FactTile label="Emojis">
            <Text>{report.emojis.join('')}</Text>
          </FactTile>
        )}
      </View>
      <ReportWindLine report={report} storedWind={storedWind} />
      {children}
    </DetailSheet>
  );
}
