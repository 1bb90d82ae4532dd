import { Linking } from 'react-native';
import { useStores } from './useRuntime';

export function useOpenLink() {
  const { toast } = useStores();

  return function openLink(url: string) {
    Linking.openURL(url).catch(() =>
      toast.showToast({ tone: 'error', message: 'Couldn’t open that page in your browser.' }),
    );
  };
}
