import { useStore } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { TextButton } from '@/components/ui/TextButton';
import { SMELL_TYPE_CONTENT } from '@/content/smellTypes';
import { useStores } from '@/hooks/useRuntime';
import { formatDateTime } from '@/utils/formatTime';

export function HiddenContributorsGroup() {
  const store = useStores().hiddenContributors;
  const entries = useStore(store);
  const { showSaveError } = useStores().toast;

  return (
    <RowGroup title="Hidden contributors">
      {entries.length === 0 ? (
        <Row
          leading={<Icon name="eye-outline" />}
          title="No one is hidden"
          subtitle="Open a report to hide its contributor."
        />
      ) : (
        entries.map(({ contributorId, hiddenAt, smellType }) => (
          <Row
            key={contributorId}
            leading={<Icon name="eye-off-outline" />}
            title={`Hidden ${formatDateTime(Date.parse(hiddenAt))}`}
            subtitle={`From their “${SMELL_TYPE_CONTENT[smellType].label}” report`}
            trailing={
              <TextButton
                label="Unhide"
                onPress={() => void store.unhideContributor(contributorId).catch(showSaveError)}
              />
            }
          />
        ))
      )}
    </RowGroup>
  );
}
