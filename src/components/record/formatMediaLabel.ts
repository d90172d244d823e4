import type { MediaView } from '../../domain/record/recordView';
import { i18n } from '../../i18n/i18n';

/** "Photo 2 of 5" */
export function formatMediaLabel(item: MediaView, media: MediaView[]): string {
  return i18n.t('record.viewer.item', {
    kind: i18n.t(`record.kind.${item.kind}`),
    number: media.indexOf(item) + 1,
    total: media.length,
  });
}
