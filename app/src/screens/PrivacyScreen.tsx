import { InfoPage } from '@/components/layout/InfoPage';
import { InfoSectionList } from '@/components/settings/InfoSectionList';
import { PRIVACY_NOTICE } from '@/content/privacyNotice';

export function PrivacyScreen() {
  return (
    <InfoPage title="Privacy notice">
      <InfoSectionList sections={PRIVACY_NOTICE} />
    </InfoPage>
  );
}
