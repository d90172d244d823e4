import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useRuntime } from './useRuntime';

/** Opens the route of each notification that the user taps. */
export function useNotificationTaps(): void {
  const { notifications } = useRuntime().services;
  const router = useRouter();
  useEffect(
    () => notifications.watchTaps((href) => router.navigate(href)),
    [notifications, router],
  );
}
