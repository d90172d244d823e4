import { AppState } from 'react-native';

import type { Unsubscribe } from '../../services/subscription';

/** Calls `listener` each time the app returns to the foreground. */
export function watchForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') listener();
  });
  return () => subscription.remove();
}
