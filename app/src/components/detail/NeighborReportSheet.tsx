import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { SEND_FAILURE_MESSAGES } from '@/content/messages';
import { useStores } from '@/hooks/useRuntime';
import { useStartReport } from '@/hooks/useStartReport';
import { isQueued } from '@/stores/outbox.store';
import { copyToDraft } from '@/utils/reportDraft';
import { FlagSheet } from './FlagSheet';
import { ReportSheet, type ReportSheetProps } from './ReportSheet';

export function NeighborReportSheet({ report, origin }: ReportSheetProps) {
  const { outbox, flags, hiddenContributors, map, toast } = useStores();
  const startReport = useStartReport();
  const { showSaveError } = toast;
  const [isFlagSheetOpen, setIsFlagSheetOpen] = useState(false);
  const isFlagPending = useStore(outbox, (actions) => isQueued(actions, 'flagReport', report.id));
  const flagResult = useStore(flags, (results) =>
    results.find(({ reportId }) => reportId === report.id),
  );
  const isFlagged = isFlagPending || flagResult?.failure === null;

  async function hideContributor() {
    await hiddenContributors.hideContributor(report.contributorId, report.smellType);
    map.clearSelection();
    toast.showToast({
      tone: 'success',
      message: 'Their reports are hidden on this phone.',
      action: {
        label: 'Undo',
        onPress: () =>
          void hiddenContributors.unhideContributor(report.contributorId).catch(showSaveError),
      },
    });
  }

  if (isFlagSheetOpen)
    return <FlagSheet reportId={report.id} onClose={() => setIsFlagSheetOpen(false)} />;
  return (
    <ReportSheet report={report} origin={origin}>
      {isFlagged && (
        <Notice
          tone="warning"
          icon="flag"
          message={isFlagPending ? 'You flagged this report · Pending' : 'You flagged this report.'}
        />
      )}
      {!isFlagged && flagResult?.failure && (
        <Notice
          tone="error"
          message={`Flag not sent. ${SEND_FAILURE_MESSAGES[flagResult.failure]}`}
        />
      )}
      <Notice message="Shared by a neighbor and not verified. The location is approximate." />
      <View>
        <Button label="I smell it too" onPress={() => startReport(copyToDraft(report))} />
        <View className="-mb-2 flex-row flex-wrap justify-evenly gap-x-4 pt-1">
          {!isFlagged && (
            <TextButton
              icon="flag-outline"
              color="secondary"
              label="Flag"
              onPress={() => setIsFlagSheetOpen(true)}
            />
          )}
          <TextButton
            icon="eye-off-outline"
            color="secondary"
            label="Hide this contributor"
            onPress={() => void hideContributor().catch(showSaveError)}
          />
        </View>
      </View>
    </ReportSheet>
  );
}
