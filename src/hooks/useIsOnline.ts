import { useSyncExternalStore } from 'react';

import { useRuntime } from './useRuntime';

export function useIsOnline(): boolean {
  const { connectivity } = useRuntime().services;
  return useSyncExternalStore(connectivity.watch, connectivity.isOnline);
}
