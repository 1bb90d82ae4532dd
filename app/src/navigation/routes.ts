import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type TabParamList = Record<'Map' | 'Air' | 'MyReports' | 'Settings', undefined>;

export type InfoRouteName = 'Disclaimers' | 'Privacy' | 'MapKey' | 'DataSources';

export type RootParamList = Record<'Tabs', NavigatorScreenParams<TabParamList> | undefined> &
  Record<'Welcome' | 'Search' | 'NewReport' | 'PlacePin' | 'Share' | InfoRouteName, undefined>;

export function useRootNavigation() {
  return useNavigation<NativeStackNavigationProp<RootParamList>>();
}
