import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/theme/tones';
import type { OwnReportStatus } from '@/utils/getOwnReportStatus';

const STATUS_PILLS: Record<OwnReportStatus, { label: string; tone: Tone }> = {
  pending_submit: { label: 'Pending', tone: 'warning' },
  pending_removal: { label: 'Pending', tone: 'warning' },
  not_sent: { label: 'Not sent', tone: 'error' },
  hidden: { label: 'Hidden after flags', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'neutral' },
  on_map: { label: 'On the map', tone: 'success' },
};

export function OwnReportStatusPill({ status }: { status: OwnReportStatus }) {
  return <Pill {...STATUS_PILLS[status]} />;
}
