import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { MAX_MEDIA_SIZE_BYTES } from '../../domain/record/attachment';
import { formatBytes } from '../../i18n/formatQuantity';
import { i18n } from '../../i18n/i18n';
import type { AddMediaOutcome } from '../../lib/media/createMediaLibrary';
import { showErrorToast, showToast } from '../../lib/toast/showToast';
import type { MediaSource } from '../../services/mediaPicker';
import { useRuntime } from '../useRuntime';

function reportOutcomes(outcomes: AddMediaOutcome[]): void {
  const saved = outcomes.filter((outcome) => outcome.status === 'saved');
  const counts = { savedCount: saved.length, totalCount: outcomes.length };
  if (saved.length === outcomes.length) {
    const kind = saved.length === 1 ? saved[0]?.kind : null;
    showToast(i18n.t(`record.capture.${kind ?? 'several'}Saved`, counts));
    return;
  }
  const reason = outcomes.some((outcome) => outcome.status === 'notSaved')
    ? i18n.t('record.capture.notSaved')
    : i18n.t('record.capture.tooLarge', {
        photoLimit: formatBytes(MAX_MEDIA_SIZE_BYTES.photo),
        videoLimit: formatBytes(MAX_MEDIA_SIZE_BYTES.video),
      });
  const message = i18n.t('record.capture.partlySaved', { ...counts, reason });
  showToast(saved.length > 0 ? message : reason, 'error');
}

/** Opens the camera or the library, adds the result to a climb, and reports it in a toast. */
export function useAddMedia(climbId: string) {
  const { records, services } = useRuntime();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  const { mutate, isPending } = useMutation({
    async mutationFn(source: MediaSource) {
      const result = await services.mediaPicker.pickMedia(source);
      setIsPermissionDenied(result.status === 'permissionDenied');
      if (result.status === 'picked') reportOutcomes(await records.addMedia(climbId, result.items));
    },
    onError: showErrorToast,
  });

  return {
    addMedia: mutate,
    isAdding: isPending,
    isPermissionDenied,
    dismissPermissionDenial: () => setIsPermissionDenied(false),
  };
}
