import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { selectCover, type Attachments } from '../../domain/record/recordView';
import { isWithinRange } from '../../domain/record/tripRecord';
import { useAddMedia } from '../../hooks/records/useAddMedia';
import { useDeferredMedia } from '../../hooks/records/useDeferredMedia';
import type { RecordForm } from '../../hooks/records/useRecordEditor';
import { Button } from '../common/Button';
import { SectionLabel } from '../common/SectionLabel';
import { AttachmentViewer } from './AttachmentViewer';
import { formatMediaLabel } from './formatAttachmentLabel';
import { MediaEditorCard } from './MediaEditorCard';
import { MediaPermissionSheet } from './MediaPermissionSheet';
import { NoteEditorCard } from './NoteEditorCard';
import { RemoveAttachmentSheet, type AttachmentKey } from './RemoveAttachmentSheet';

interface AttachmentEditorProps {
  form: RecordForm;
  recordId: string;
  attachments: Attachments;
}

/** Captions and the cover are saved with the form. Every other change takes effect at once. */
export function AttachmentEditor({ form, recordId, attachments }: AttachmentEditorProps) {
  const { t } = useTranslation();
  const { media, notes } = attachments;
  const [range, coverMediaId] = useWatch({
    control: form.control,
    name: ['range', 'coverMediaId'],
  });
  const { addMedia, isAdding, isPermissionDenied, dismissPermissionDenial } = useAddMedia(recordId);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [removalTarget, setRemovalTarget] = useState<AttachmentKey | null>(null);
  const renderedMedia = useDeferredMedia(media);
  const keptMedia = media.filter((item) => isWithinRange(range, item.takenAt));
  const cover = selectCover(keptMedia, coverMediaId);

  return (
    <>
      <SectionLabel>{t('record.detail.media')}</SectionLabel>
      {renderedMedia.map((item) => (
        <MediaEditorCard
          key={item.id}
          form={form}
          item={item}
          label={formatMediaLabel(item, media)}
          isCover={item === cover}
          isCut={!isWithinRange(range, item.takenAt)}
          onOpen={setSelectedId}
          onRemove={setRemovalTarget}
        />
      ))}
      <Button
        variant="secondary"
        icon={PlusIcon}
        label={t('record.editor.addMedia')}
        isLoading={isAdding}
        onPress={() => addMedia('library')}
      />
      {notes.length > 0 && <SectionLabel>{t('record.detail.notes')}</SectionLabel>}
      {notes.map((note) => (
        <NoteEditorCard
          key={note.id}
          note={note}
          isCut={!isWithinRange(range, note.at)}
          onRemove={() => setRemovalTarget({ id: note.id, kind: 'note' })}
        />
      ))}
      {removalTarget && (
        <RemoveAttachmentSheet
          attachment={removalTarget}
          onRemoved={() => form.resetField(`captions.${removalTarget.id}`, { defaultValue: '' })}
          onClose={() => setRemovalTarget(null)}
        />
      )}
      <MediaPermissionSheet isOpen={isPermissionDenied} onClose={dismissPermissionDenial} />
      <AttachmentViewer
        attachments={attachments}
        selectedId={selectedId}
        onClose={() => setSelectedId(null)}
      />
    </>
  );
}
