import { useRouter } from 'expo-router';
import { useCallback } from 'react';

const TAB_PATHS = ['/', '/plans', '/climb', '/records', '/settings'];

/**
 * Returns a function that opens `path` from any screen. For a tab, `navigate` above the tabs would
 * stack a second set of them, and `dismissTo` from another tab does nothing.
 */
export function useOpenRoute(): (path: string) => void {
  const router = useRouter();
  return useCallback(
    (path) => {
      if (TAB_PATHS.includes(path) && router.canDismiss()) router.dismissTo(path);
      else router.navigate(path);
    },
    [router],
  );
}
