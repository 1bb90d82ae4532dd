import { InfoPage } from '@/components/layout/InfoPage';
import { InfoSectionList } from '@/components/settings/InfoSectionList';
import { Notice } from '@/components/ui/Notice';
import { DISCLAIMERS } from '@/content/disclaimers';
import { EMERGENCY_MESSAGE } from '@/content/messages';

export function DisclaimersScreen() {
  return (
    <InfoPage title="Disclaimers">
      <InfoSectionList sections={DISCLAIMERS}>
        <Notice tone="warning" icon="warning-outline" message={EMERGENCY_MESSAGE} />
      </InfoSectionList>
    </InfoPage>
  );
}
