import { create } from 'zustand';

interface Toast {
  message: string;
  undo?(): void;
}

export const useToast = create<{ toast?: Toast }>(() => ({}));

export const showToast = (message: string, undo?: () => void) =>
  useToast.setState({ toast: { message, undo } });
export const hideToast = () => useToast.setState({ toast: undefined });
