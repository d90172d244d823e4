import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useRuntime } from '../useRuntime';

/**
 * Returns a function that runs `action` for an account: at once, or on the return from a
 * successful sign-in. An expired session counts as an account, because its writes are queued.
 */
export function useRequireSignIn(): (action: () => void) => void {
  const { session } = useRuntime();
  const router = useRouter();
  const pendingAction = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const action = pendingAction.current;
      pendingAction.current = null;
      if (session.getOwnerId() !== null) action?.();
    }, [session]),
  );

  return (action) => {
    if (session.getOwnerId() !== null) return action();
    pendingAction.current = action;
    router.push('/sign-in');
  };
}
