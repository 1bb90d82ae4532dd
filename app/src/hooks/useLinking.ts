import { Linking } from 'react-native';
import { useStores } from './useRuntime';

export function useLinking() {
  const { toast } = useStores();

  function openLink(url: string) {
    Linking.openURL(url).catch(() =>
      toast.showToast({ tone: 'error', message: 'Couldn’t open that page in your browser.' }),
    );
  }

  function openSystemSettings() {
    Linking.openSettings().catch(() =>
      toast.showToast({ tone: 'error', message: 'Couldn’t open your phone’s settings.' }),
    );
  }

  return { openLink, openSystemSettings };
}
