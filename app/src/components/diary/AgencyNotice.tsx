import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { useOpenLink } from '@/hooks/useOpenLink';

const EPA_REPORTING_URL = 'https://echo.epa.gov/report-environmental-violations';

export function AgencyNotice() {
  const openLink = useOpenLink();
  return (
    <Notice message="Your reports stay in this diary until you remove them. Waft sends nothing to any agency.">
      <TextButton
        icon="open-outline"
        label="Report a problem to EPA"
        onPress={() => openLink(EPA_REPORTING_URL)}
      />
    </Notice>
  );
}
