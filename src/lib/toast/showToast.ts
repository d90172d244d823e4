import { createStore } from 'zustand';

import { formatError } from '../../i18n/formatError';

export interface Toast {
  message: string;
  kind: 'success' | 'error';
}

interface ToastState {
  toast: Toast | null;
  /** The open sheets, the topmost last. A sheet is a native window, which covers the app's own. */
  sheetIds: string[];
}

export const toastStore = createStore<ToastState>(() => ({ toast: null, sheetIds: [] }));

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
