import { Icon } from '@/components/ui/Icon';
import { PressableRow } from '@/components/ui/PressableRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLinking } from '@/hooks/useLinking';

const EPA_REPORTING_URL = 'https://echo.epa.gov/report-environmental-violations';

export function AgencyNotice() {
  const { openLink } = useLinking();
  return (
    <RowGroup>
      <PressableRow
        title="Report a problem on EPA’s site"
        titleColor="link"
        subtitle="Waft sends nothing to any agency."
        trailing={<Icon name="open-outline" size={18} color="link" />}
        onPress={() => openLink(EPA_REPORTING_URL)}
      />
    </RowGroup>
  );
}
