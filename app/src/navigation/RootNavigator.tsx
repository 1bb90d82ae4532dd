import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { SheetHost } from '@/components/layout/SheetHost';
import { useDiarySync } from '@/hooks/useDiarySync';
import { useStores } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';
import { DataSourcesScreen } from '@/screens/DataSourcesScreen';
import { DisclaimersScreen } from '@/screens/DisclaimersScreen';
import { MapKeyScreen } from '@/screens/MapKeyScreen';
import { NewReportScreen } from '@/screens/NewReportScreen';
import { PlacePinScreen } from '@/screens/PlacePinScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { SearchScreen } from '@/screens/SearchScreen';
import { ShareScreen } from '@/screens/ShareScreen';
import { WelcomeScreen } from '@/screens/WelcomeScreen';
import type { RootParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

/**
 * On Android a card detaches the map below it, and react-native-maps loses track of markers that
 * change while it is detached. On iOS a modal would cover the sheets and toasts drawn at the root.
 */
const SCREEN_PRESENTATION = Platform.OS === 'android' ? 'transparentModal' : 'card';

export function RootNavigator({ onReady }: { onReady: () => void }) {
  const hasAcceptedDisclaimers = useStore(
    useStores().settings,
    (state) => state.hasAcceptedDisclaimers,
  );
  const { colors, colorScheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  useDiarySync();

  const theme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer theme={theme} onReady={onReady}>
      <SheetHost>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            presentation: SCREEN_PRESENTATION,
            animation: isMotionReduced ? 'fade' : 'default',
          }}
        >
          {hasAcceptedDisclaimers ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen
                name="Search"
                component={SearchScreen}
                options={{ animation: 'fade' }}
              />
              <Stack.Group
                screenOptions={{
                  animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
                  gestureEnabled: false,
                }}
              >
                <Stack.Screen name="NewReport" component={NewReportScreen} />
                <Stack.Screen name="Share" component={ShareScreen} />
              </Stack.Group>
              <Stack.Screen
                name="PlacePin"
                component={PlacePinScreen}
                options={{ fullScreenGestureEnabled: false }}
              />
              <Stack.Screen name="Disclaimers" component={DisclaimersScreen} />
              <Stack.Screen name="Privacy" component={PrivacyScreen} />
              <Stack.Screen name="MapKey" component={MapKeyScreen} />
              <Stack.Screen name="DataSources" component={DataSourcesScreen} />
            </>
          ) : (
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
          )}
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
