import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useDiaryExport } from '@/hooks/useDiaryExport';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRuntime } from '@/hooks/useRuntime';

export function ResetTokenSheet({ onClose }: { onClose: () => void }) {
  const { stores, tokenResetService } = useRuntime();
  const isOnline = useIsOnline();
  const hasReports = useStore(stores.ownReports, (reports) => reports.size > 0);
  const { exportDiary, isExporting } = useDiaryExport();
  const resetMutation = useMutation({
    mutationFn: tokenResetService.resetToken,
    onSuccess: () => {
      stores.toast.showToast({
        tone: 'success',
        message: 'Your reports are deleted and you have a new token.',
      });
      onClose();
    },
  });

  return (
    <ConfirmSheet
      title="Reset your token?"
      message="This deletes every report you’ve shared, withdraws your flags, and erases the reports and private notes on this phone. It can’t be undone."
      confirmLabel="Delete and reset"
      cancelLabel={resetMutation.isIdle ? 'Cancel' : 'Close'}
      isConfirmDisabled={!isOnline}
      isBusy={resetMutation.isPending}
      onConfirm={resetMutation.mutate}
      onCancel={onClose}
    >
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message="You’re offline. Reconnect so that your shared reports can be deleted first."
        />
      )}
      {isOnline && resetMutation.isError && (
        <Notice
          tone="error"
          message="The reset didn’t finish. Try again, or Waft will finish it the next time you open the app."
        />
      )}
      {hasReports && (
        <Button
          variant="outline"
          icon="download-outline"
          label="Export my reports first"
          isBusy={isExporting}
          onPress={exportDiary}
        />
      )}
    </ConfirmSheet>
  );
}
