import type { MediaView, NoteView } from '../../domain/record/recordView';
import { formatClockTime } from '../../i18n/formatTime';
import { i18n } from '../../i18n/i18n';

/** "Photo 2 of 5" */
export function formatMediaLabel(item: MediaView, media: MediaView[]): string {
  return i18n.t('record.viewer.item', {
    kind: i18n.t(`record.kind.${item.kind}`),
    number: media.indexOf(item) + 1,
    total: media.length,
  });
}

/** "Note, 09:41" */
export function formatNoteLabel(note: NoteView): string {
  return i18n.t('record.note.at', { time: formatClockTime(note.at) });
}
