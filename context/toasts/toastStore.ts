import { createStore } from 'zustand';

export interface Toast {
  message: string;
  undo?: () => void;
}

export function createToastStore() {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  return {
    ...store,
    show: (message: string, undo?: () => void) => store.setState({ toast: { message, undo } }),
    dismiss: () => store.setState({ toast: null }),
  };
}
