import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '../../lib/toast/showToast';
import { useRuntime } from '../useRuntime';

/** Returns a function that asks for any missing location access and starts logging again. */
export function useRestoreLogging(): () => void {
  const { climb, position } = useRuntime();
  return useMutation({
    mutationFn: () => position.requestAccess().then(climb.retryLogging),
    onError: showErrorToast,
  }).mutate;
}
