import { InfoPage } from '@/components/layout/InfoPage';
import { InfoSectionList } from '@/components/settings/InfoSectionList';
import { Notice } from '@/components/ui/Notice';
import { DATA_SOURCES } from '@/content/dataSources';

export function DataSourcesScreen() {
  return (
    <InfoPage title="Data sources">
      <InfoSectionList sections={DATA_SOURCES}>
        <Notice message="None of these agencies or organizations endorses Waft." />
      </InfoSectionList>
    </InfoPage>
  );
}
