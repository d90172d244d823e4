import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '../../lib/toast/showToast';
import type { MediaSource } from '../../services/mediaPicker';
import { useRuntime } from '../useRuntime';

/** Opens the camera or the library, adds the result to a climb, and reports it in a toast. */
export function useAddMedia(climbId: string) {
  const { records } = useRuntime();
  const {
    mutate,
    reset,
    isPending,
    data: status,
  } = useMutation({
    mutationFn: (source: MediaSource) => records.pickMedia(climbId, source),
    onError: showErrorToast,
  });

  return {
    addMedia: mutate,
    isAdding: isPending,
    isPermissionDenied: status === 'permissionDenied',
    dismissPermissionDenial: reset,
  };
}
