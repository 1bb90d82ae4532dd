import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '@/components/layout/TabBar';
import { AirScreen } from '@/screens/AirScreen';
import { MapScreen } from '@/screens/MapScreen';
import { MyReportsScreen } from '@/screens/MyReportsScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    // The map must stay attached, for the reason given at SCREEN_PRESENTATION in RootNavigator.
    <Tab.Navigator
      detachInactiveScreens={false}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Air" component={AirScreen} />
      <Tab.Screen name="MyReports" component={MyReportsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
