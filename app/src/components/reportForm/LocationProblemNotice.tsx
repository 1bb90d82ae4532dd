import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { LOCATION_PROBLEM_CONTENT, LOCATION_REMEDY_LABELS } from '@/content/locationProblems';
import type { ReportLocation } from '@/hooks/useReportLocation';

export function LocationProblemNotice({ location }: { location: ReportLocation }) {
  if (!location.problem) return null;
  const { message, remedy } = LOCATION_PROBLEM_CONTENT[location.problem];

  return (
    <Notice
      icon="location-outline"
      message={`${message} Tap “Place a pin”, then long-press where you smell it.`}
    >
      <TextButton label="Place a pin" onPress={location.openPinPlacement} />
      <TextButton
        label={LOCATION_REMEDY_LABELS[remedy]}
        onPress={() => location.applyRemedy(remedy)}
      />
    </Notice>
  );
}
