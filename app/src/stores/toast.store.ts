import { createStore } from 'zustand';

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
    hideToast: () => store.setState(null, true),
  };
}
