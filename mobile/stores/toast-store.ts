import { create } from 'zustand';

import { getErrorMessage } from '@/lib/errors';

export interface Toast {
  message: string;
  tone: 'success' | 'danger';
  action?: { label: string; onPress: () => unknown };
}

/** A queue: the first toast is visible. */
export const useToastStore = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

export function showToast(message: string, action?: Toast['action']): void {
  enqueueToast({ message, action, tone: 'success' });
}

/** Takes an error, or the text to show. */
export function showErrorToast(error: unknown): void {
  enqueueToast({ message: typeof error === 'string' ? error : getErrorMessage(error), tone: 'danger' });
}

export function dismissToast(toast: Toast): void {
  useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter((queuedToast) => queuedToast !== toast) }));
}

function enqueueToast(toast: Toast): void {
  useToastStore.setState(({ toasts }) => ({
    toasts: [...toasts.filter(({ message }) => message !== toast.message), toast],
  }));
}
