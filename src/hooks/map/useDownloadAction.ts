import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { DownloadRefusedError } from '../../domain/tiles/mapArea';
import { showErrorToast, showToast } from '../../lib/toast/showToast';

/** Returns a function that runs a `mapAreas` action, and tells the user why it was refused. */
export function useDownloadAction(): (action: () => Promise<void>) => void {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onError(error) {
      if (error instanceof DownloadRefusedError) {
        showToast(t(`downloads.refusals.${error.reason}`), 'error');
      } else {
        showErrorToast(error);
      }
    },
  }).mutate;
}
