import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { TAB_ROLE } from '@/components/ui/tabRole';
import { Text } from '@/components/ui/Text';
import { useStartReport } from '@/hooks/useStartReport';
import { SHADOWS } from '@/theme/colors';

const TABS = [
  { routeName: 'Map', label: 'Map', icon: 'map' },
  { routeName: 'Air', label: 'Air', icon: 'leaf' },
  { routeName: 'MyReports', label: 'My reports', icon: 'file-tray' },
  { routeName: 'Settings', label: 'Settings', icon: 'settings' },
] as const;

function TabLabel({ label, isActive = false }: { label: string; isActive?: boolean }) {
  return (
    <Text
      size="xs"
      weight="medium"
      color={isActive ? 'link' : 'secondary'}
      numberOfLines={1}
      allowFontScaling={false}
    >
      {label}
    </Text>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const startReport = useStartReport();

  function renderTab({ routeName, label, icon }: (typeof TABS)[number]) {
    const isActive = state.routes[state.index]?.name === routeName;
    return (
      <SpringPressable
        key={routeName}
        role={TAB_ROLE}
        aria-label={label}
        aria-selected={isActive}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={label}
        containerClassName="flex-1"
        className="h-14 items-center justify-end gap-0.5 pb-1"
        onPress={() => navigation.navigate(routeName)}
      >
        <Icon
          name={isActive ? icon : `${icon}-outline`}
          size={24}
          color={isActive ? 'link' : 'secondary'}
        />
        <TabLabel label={label} isActive={isActive} />
      </SpringPressable>
    );
  }

  return (
    <View
      className="flex-row items-end border-t border-border bg-background"
      style={{ paddingBottom: Math.max(insets.bottom, 4) }}
    >
      {TABS.slice(0, 2).map(renderTab)}
      <SpringPressable
        aria-label="Report a smell"
        containerClassName="-mt-6 flex-1"
        className="h-20 items-center justify-end gap-0.5 pb-1"
        onPress={() => startReport()}
      >
        <View
          className="h-14 w-14 items-center justify-center rounded-full bg-fab"
          style={{ boxShadow: SHADOWS.fab }}
        >
          <Icon name="add" size={32} color="inverse" />
        </View>
        <TabLabel label="Report" />
      </SpringPressable>
      {TABS.slice(2).map(renderTab)}
    </View>
  );
}
