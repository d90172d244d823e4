import { createStore } from 'zustand';

import { formatError } from '../../i18n/formatError';

export interface Toast {
  message: string;
  kind: 'success' | 'error';
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, kind: Toast['kind'] = 'success'): void {
  toastStore.setState({ toast: { message, kind } });
}

/** Logs `error` and tells the user what happened. It fits a mutation's `onError`. */
export function showErrorToast(error: unknown): void {
  console.warn('A user action failed', error);
  showToast(formatError(error), 'error');
}

export function hideToast(): void {
  toastStore.setState({ toast: null });
}
