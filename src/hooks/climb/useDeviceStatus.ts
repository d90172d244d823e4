import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { watchForeground } from '../../lib/runtime/watchForeground';
import { useRuntime } from '../useRuntime';

/** Reads the notification permission and the battery, and again on a return from the settings. */
export function useDeviceStatus() {
  const { notifications, battery } = useRuntime().services;
  const query = useQuery({
    queryKey: ['deviceStatus'],
    async queryFn() {
      const [notificationPermission, batteryStatus] = await Promise.all([
        notifications.getPermission(),
        battery.getStatus(),
      ]);
      return { notificationPermission, ...batteryStatus };
    },
  });

  const { refetch } = query;
  useFocusEffect(
    useCallback(() => {
      void refetch();
      return watchForeground(() => void refetch());
    }, [refetch]),
  );

  return query;
}
