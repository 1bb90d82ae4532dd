import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { OwnReportStatusPill } from '@/components/diary/OwnReportStatusPill';
import { PrivateNote } from '@/components/diary/PrivateNote';
import { RemoveReportSheet } from '@/components/diary/RemoveReportSheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import { useOwnReportStatus } from '@/hooks/useOwnReportStatus';
import { useStores } from '@/hooks/useRuntime';
import { useStartReport } from '@/hooks/useStartReport';
import type { OwnReport } from '@/stores/ownReports.store';
import { copyToDraft } from '@/utils/reportDraft';
import { ReportSheet, type ReportSheetProps } from './ReportSheet';

function StatusRow({ report }: { report: OwnReport }) {
  const status = useOwnReportStatus(report);
  return (
    <View className="-mb-1 border-t border-border pt-1">
      <Row
        title="Your report"
        subtitle="The location is approximate."
        trailing={<OwnReportStatusPill status={status} />}
      />
    </View>
  );
}

export function OwnReportSheet({ report, origin }: ReportSheetProps) {
  const ownReport = useStore(useStores().ownReports, (reports) => reports.get(report.id));
  const startReport = useStartReport();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  if (!ownReport) return null;
  if (isConfirmingRemoval)
    return <RemoveReportSheet report={ownReport} onClose={() => setIsConfirmingRemoval(false)} />;
  return (
    <ReportSheet report={report} origin={origin} storedWind={ownReport.wind}>
      <StatusRow report={ownReport} />
      <PrivateNote note={ownReport.note} />
      <View className="-mb-2 gap-1">
        <Button label="Report again" onPress={() => startReport(copyToDraft(report))} />
        <TextButton
          icon="trash-outline"
          color="error"
          label="Remove"
          onPress={() => setIsConfirmingRemoval(true)}
        />
      </View>
    </ReportSheet>
  );
}
