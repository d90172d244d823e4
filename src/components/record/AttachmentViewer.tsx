import type { Attachments } from '../../domain/record/recordView';
import { AppText } from '../common/AppText';
import { Sheet } from '../common/Sheet';
import { formatNoteLabel } from './formatAttachmentLabel';
import { MediaViewer } from './MediaViewer';

interface AttachmentViewerProps {
  attachments: Attachments;
  selectedId: string | null;
  onClose(): void;
}

/** Shows the selected photo, video or note, or nothing. */
export function AttachmentViewer({ attachments, selectedId, onClose }: AttachmentViewerProps) {
  const { media, notes } = attachments;
  const note = notes.find(({ id }) => id === selectedId);
  if (note) {
    return (
      <Sheet isOpen title={formatNoteLabel(note)} onClose={onClose}>
        <AppText selectable>{note.text}</AppText>
      </Sheet>
    );
  }
  const index = media.findIndex(({ id }) => id === selectedId);
  return index >= 0 && <MediaViewer media={media} initialIndex={index} onClose={onClose} />;
}
