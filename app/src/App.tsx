import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AreaDataProvider } from '@/components/layout/AreaDataProvider';
import { RuntimeProvider } from '@/components/layout/RuntimeProvider';
import { ThemeScope } from '@/components/layout/ThemeScope';
import { ToastHost } from '@/components/layout/ToastHost';
import type { AppDependencies } from '@/dependencies/AppDependencies';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ErrorScreen } from '@/screens/ErrorScreen';

export function createApp(dependencies: AppDependencies): ComponentType {
  void SplashScreen.preventAutoHideAsync();

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeScope>
            <ErrorBoundary FallbackComponent={ErrorScreen} onError={SplashScreen.hide}>
              <RuntimeProvider dependencies={dependencies}>
                <AreaDataProvider>
                  <RootNavigator onReady={SplashScreen.hide} />
                </AreaDataProvider>
                <ToastHost />
              </RuntimeProvider>
            </ErrorBoundary>
          </ThemeScope>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
