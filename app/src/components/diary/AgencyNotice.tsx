import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useLinking } from '@/hooks/useLinking';

const EPA_REPORTING_URL = 'https://echo.epa.gov/report-environmental-violations';

export function AgencyNotice() {
  const { openLink } = useLinking();
  return (
    <Card className="items-start px-3 pb-0 pt-3">
      <Text size="sm" color="secondary" className="-mb-1">
        Your reports stay in this diary until you remove them. Waft sends nothing to any agency.
      </Text>
      <TextButton
        icon="open-outline"
        label="Report a problem to EPA"
        onPress={() => openLink(EPA_REPORTING_URL)}
      />
    </Card>
  );
}
