import { View } from 'react-native';
import { SmellTile } from '@/components/report/SmellTile';
import { StrengthDots } from '@/components/report/StrengthDots';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { DAILY_LIMIT_HINT, SEND_FAILURE_MESSAGES } from '@/content/messages';
import { SMELL_TYPE_CONTENT } from '@/content/smellTypes';
import { useNow } from '@/hooks/useNow';
import { useOwnReportStatus } from '@/hooks/useOwnReportStatus';
import { useRuntime } from '@/hooks/useRuntime';
import type { OwnReport } from '@/stores/ownReports.store';
import { formatAge } from '@/utils/formatTime';
import { OwnReportStatusPill } from './OwnReportStatusPill';
import { PrivateNote } from './PrivateNote';

interface OwnReportCardProps {
  report: OwnReport;
  onPress: () => void;
  onRemove: () => void;
}

export function OwnReportCard({ report, onPress, onRemove }: OwnReportCardProps) {
  const { stores, reportService } = useRuntime();
  const { showSaveError } = stores.toast;
  const status = useOwnReportStatus(report);
  const age = formatAge(report.observedAt, useNow());

  return (
    <Card className="gap-2 p-3">
      <SpringPressable
        accessibilityHint="Shows this report on the map"
        accessibilityActions={[{ name: 'remove', label: 'Remove' }]}
        className="gap-2.5"
        onAccessibilityAction={onRemove}
        onPress={onPress}
      >
        <View className="flex-row items-center gap-3">
          <SmellTile report={report} size={44} />
          <View className="flex-1 gap-0.5">
            <View className="flex-row flex-wrap items-center justify-between gap-1">
              <Text weight="semibold">{SMELL_TYPE_CONTENT[report.smellType].label}</Text>
              <OwnReportStatusPill status={status} />
            </View>
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
              <StrengthDots report={report} />
              <Text size="sm" color="secondary" className="shrink">
                {report.placeLabel ? `${age} · ${report.placeLabel}` : age}
              </Text>
            </View>
          </View>
        </View>
        <PrivateNote note={report.note} />
        {status === 'pending_removal' && (
          <Notice
            tone="warning"
            icon="trash-outline"
            message="This will be removed once you’re online."
          />
        )}
      </SpringPressable>
      {status === 'not_sent' && (
        <View className="-mb-2 pl-14">
          <Text size="sm" color="error">
            {report.failure ? SEND_FAILURE_MESSAGES[report.failure] : 'Sending was interrupted.'}
          </Text>
          {report.failure === 'daily_report_limit' && (
            <Text size="sm" color="secondary">
              {DAILY_LIMIT_HINT}
            </Text>
          )}
          <View className="flex-row flex-wrap gap-x-6">
            <TextButton
              icon="refresh"
              label="Retry"
              onPress={() => void reportService.retryReport(report).catch(showSaveError)}
            />
            <TextButton icon="trash-outline" color="secondary" label="Remove" onPress={onRemove} />
          </View>
        </View>
      )}
    </Card>
  );
}
