import { useEffect } from 'react';

import { useOpenRoute } from './useOpenRoute';
import { useRuntime } from './useRuntime';

/** Opens the route of each notification that the user taps. */
export function useNotificationTaps(): void {
  const { notifications } = useRuntime().services;
  const openRoute = useOpenRoute();
  useEffect(() => notifications.watchTaps(openRoute), [notifications, openRoute]);
}
