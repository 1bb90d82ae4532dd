import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useRuntime } from '@/hooks/useRuntime';
import type { OwnReport } from '@/stores/ownReports.store';

export function RemoveReportSheet({ report, onClose }: { report: OwnReport; onClose: () => void }) {
  const { stores, reportService } = useRuntime();
  const { showSaveError } = stores.toast;

  async function removeReport() {
    await reportService.removeReport(report.id);
    stores.map.clearSelection();
    onClose();
  }

  return (
    <ConfirmSheet
      title="Remove this report?"
      message={
        report.failure
          ? 'It will be deleted from this phone, along with any note.'
          : 'It will leave the map for everyone and be deleted from this phone, along with any note.'
      }
      confirmLabel="Remove report"
      onConfirm={() => void removeReport().catch(showSaveError)}
      onCancel={onClose}
    />
  );
}
