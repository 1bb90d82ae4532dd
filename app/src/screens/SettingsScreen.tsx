import Constants from 'expo-constants';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { HiddenContributorsGroup } from '@/components/settings/HiddenContributorsGroup';
import { ResetTokenSheet } from '@/components/settings/ResetTokenSheet';
import { Icon } from '@/components/ui/Icon';
import { PressableRow } from '@/components/ui/PressableRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/hooks/useRuntime';
import { useRootNavigation, type InfoRouteName } from '@/navigation/routes';
import type { IconName } from '@/theme/fonts';

const INFO_PAGES: { routeName: InfoRouteName; title: string; icon: IconName }[] = [
  { routeName: 'Disclaimers', title: 'Disclaimers', icon: 'information-circle-outline' },
  { routeName: 'Privacy', title: 'Privacy notice', icon: 'lock-closed-outline' },
  { routeName: 'MapKey', title: 'Map key', icon: 'map-outline' },
  { routeName: 'DataSources', title: 'Data sources', icon: 'library-outline' },
];

export function SettingsScreen() {
  const navigation = useRootNavigation();
  const isResetPending = useStore(useStores().identity, (state) => state.isResetPending);
  const [isResetSheetOpen, setIsResetSheetOpen] = useState(false);

  return (
    <Screen className="bg-canvas">
      <ScreenHeader title="Settings" />
      <ScrollView contentContainerClassName="px-4 pb-9">
        <HiddenContributorsGroup />
        <RowGroup title="About">
          {INFO_PAGES.map(({ routeName, title, icon }) => (
            <PressableRow
              key={routeName}
              leading={<Icon name={icon} />}
              title={title}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </RowGroup>
        <RowGroup title="This phone">
          <PressableRow
            leading={<Icon name="refresh" color="error" />}
            title="Reset token"
            titleColor="error"
            subtitle={
              isResetPending
                ? 'Not finished. Tap to try again.'
                : 'Deletes all your reports and notes'
            }
            onPress={() => setIsResetSheetOpen(true)}
          />
        </RowGroup>
        <Text size="sm" color="secondary" className="pt-6 text-center">
          Waft {Constants.expoConfig?.version} · No accounts, ads or subscriptions
        </Text>
      </ScrollView>
      {isResetSheetOpen && <ResetTokenSheet onClose={() => setIsResetSheetOpen(false)} />}
    </Screen>
  );
}
