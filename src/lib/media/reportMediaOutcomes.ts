import { MAX_MEDIA_SIZE_BYTES } from '../../domain/record/attachment';
import { formatBytes } from '../../i18n/formatQuantity';
import { i18n } from '../../i18n/i18n';
import { showToast } from '../toast/showToast';
import type { AddMediaOutcome } from './createMediaLibrary';

/** Says in a toast how many items were saved, and why the others were not. */
export function reportMediaOutcomes(outcomes: AddMediaOutcome[]): void {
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
