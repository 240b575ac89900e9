import { createStore } from 'zustand';

interface Toast {
  message: string;
  undo?: () => void;
}

export function createToastStore() {
  const store = createStore<{ toast: Toast | null; barHeight: number }>(() => ({
    toast: null,
    barHeight: 0,
  }));
  return {
    ...store,
    show: (message: string, undo?: () => void) => store.setState({ toast: { message, undo } }),
    /** Keeps toasts above a bar of controls at the foot of the screen. */
    setBarHeight: (barHeight: number) => store.setState({ barHeight }),
    dismiss: () => store.setState({ toast: null }),
  };
}
