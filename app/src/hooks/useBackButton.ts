import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** Calls `onBack` in place of Android's back action while the screen is focused. */
export function useBackButton(onBack: () => void, isEnabled = true) {
  const handleBackPress = useLatestCallback(() => {
    if (isEnabled) onBack();
    return isEnabled;
  });

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
      return () => subscription.remove();
    }, [handleBackPress]),
  );
}
