import { FLAG_REASONS, type FlagReason } from '@waft/core';
import { useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Icon } from '@/components/ui/Icon';
import { PressableRow } from '@/components/ui/PressableRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useRuntime } from '@/hooks/useRuntime';

const REASON_LABELS: Record<FlagReason, string> = {
  offensive: 'It’s offensive',
  spam: 'It’s spam',
  false: 'It’s false or misleading',
  other: 'Something else is wrong',
};

export function FlagSheet({ reportId, onClose }: { reportId: string; onClose: () => void }) {
  const { stores, reportService } = useRuntime();
  const { showSaveError } = stores.toast;
  const [selectedReason, setSelectedReason] = useState<FlagReason | null>(null);

  function sendFlag() {
    if (selectedReason)
      reportService.flagReport(reportId, selectedReason).then(onClose, showSaveError);
  }

  return (
    <ConfirmSheet
      title="Flag this report?"
      message="A flag is a complaint about the report, not the smell. Several flags take it off the map."
      confirmLabel="Flag this report"
      isConfirmDisabled={!selectedReason}
      onConfirm={sendFlag}
      onCancel={onClose}
    >
      <RowGroup>
        {FLAG_REASONS.map((reason) => (
          <PressableRow
            key={reason}
            role="radio"
            aria-checked={reason === selectedReason}
            title={REASON_LABELS[reason]}
            trailing={
              reason === selectedReason ? (
                <Icon name="radio-button-on" size={22} color="link" />
              ) : (
                <Icon name="radio-button-off" size={22} color="secondary" />
              )
            }
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </RowGroup>
    </ConfirmSheet>
  );
}
