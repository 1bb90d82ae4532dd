import { createStore } from 'zustand';
import { SAVE_FAILED_MESSAGE } from '@/content/messages';

export interface Toast {
  message: string;
  tone: 'success' | 'warning' | 'error';
  action?: { label: string; onPress: () => void };
}

export function createToastStore() {
  const store = createStore<Toast | null>(() => null);
  return {
    ...store,
    showToast: (toast: Toast) => store.setState(toast, true),
    showSaveError: () => store.setState({ tone: 'error', message: SAVE_FAILED_MESSAGE }, true),
    hideToast: () => store.setState(null, true),
  };
}
