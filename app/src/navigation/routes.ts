import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Coordinates } from '@waft/core';

export type TabParamList = Record<'Map' | 'Air' | 'MyReports' | 'Settings', undefined>;

export type InfoRouteName = 'Disclaimers' | 'Privacy' | 'MapKey' | 'DataSources';

export type RootParamList = Record<'Tabs', NavigatorScreenParams<TabParamList> | undefined> &
  Record<'PlacePin', { initialCenter: Coordinates | null }> &
  Record<'Welcome' | 'Search' | 'NewReport' | 'Share' | InfoRouteName, undefined>;

export function useRootNavigation() {
  return useNavigation<NativeStackNavigationProp<RootParamList>>();
}
