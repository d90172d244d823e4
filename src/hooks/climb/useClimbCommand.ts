import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '../../lib/toast/showToast';
import { useRuntime } from '../useRuntime';

/** Returns a function that runs a command of the open climb, and reports a failure in a toast. */
export function useClimbCommand() {
  const { climb } = useRuntime();
  return useMutation({
    mutationFn: (command: 'pause' | 'resume' | 'turnBack' | 'undoTurnBack') => climb[command](),
    onError: showErrorToast,
  }).mutate;
}
