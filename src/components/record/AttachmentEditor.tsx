import { useMutation } from '@tanstack/react-query';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { ScissorsIcon } from 'phosphor-react-native/src/icons/Scissors';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { MediaKind } from '../../domain/record/attachment';
import { selectCover, type Attachments } from '../../domain/record/recordView';
import { isWithinRange } from '../../domain/record/tripRecord';
import type { Instant } from '../../domain/time/instant';
import { useAddMedia } from '../../hooks/records/useAddMedia';
import type { RecordForm } from '../../hooks/records/useRecordEditor';
import { useRuntime } from '../../hooks/useRuntime';
import { formatClockTime } from '../../i18n/formatTime';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';
import { SectionLabel } from '../common/SectionLabel';
import { formatMediaLabel } from './formatMediaLabel';
import { MediaEditorCard } from './MediaEditorCard';
import { MediaPermissionSheet } from './MediaPermissionSheet';
import { NoteCard } from './NoteCard';
import { useAttachmentMarkers } from './useAttachmentMarkers';

interface Removal {
  id: string;
  kind: MediaKind | 'note';
}

interface AttachmentEditorProps {
  form: RecordForm;
  recordId: string;
  attachments: Attachments;
}

/** Captions and the cover are saved with the form. Adding and removing take effect at once. */
export function AttachmentEditor({ form, recordId, attachments }: AttachmentEditorProps) {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const { media, notes } = attachments;
  const [range, coverMediaId] = useWatch({
    control: form.control,
    name: ['range', 'coverMediaId'],
  });
  const { viewer, openAttachment } = useAttachmentMarkers(attachments);
  const { addMedia, isAdding, isPermissionDenied, dismissPermissionDenial } = useAddMedia(recordId);
  const [removal, setRemoval] = useState<Removal | null>(null);
  const remove = useMutation({
    mutationFn: ({ id, kind }: Removal) =>
      kind === 'note' ? records.removeNote(id) : records.removeMedia(id),
    onSuccess(_, { id }) {
      form.unregister(`captions.${id}`);
      setRemoval(null);
    },
  });

  const keptMedia = media.filter((item) => isWithinRange(range, item.takenAt));
  const cover = selectCover(keptMedia, coverMediaId);
  const renderCutBadge = (at: Instant) =>
    isWithinRange(range, at) ? null : (
      <Badge icon={ScissorsIcon} label={t('record.editor.cutBadge')} />
    );
  const renderRemoveButton = (target: Removal, label: string) => (
    <IconButton
      icon={TrashIcon}
      tone="secondary"
      label={t('record.editor.remove', { item: label })}
      onPress={() => setRemoval(target)}
      style={styles.removeButton}
    />
  );

  return (
    <>
      <SectionLabel>{t('record.detail.media')}</SectionLabel>
      {media.map((item) => (
        <MediaEditorCard
          key={item.id}
          form={form}
          item={item}
          label={formatMediaLabel(item, media)}
          isCover={item === cover}
          cutBadge={renderCutBadge(item.takenAt)}
          removeButton={renderRemoveButton(item, formatMediaLabel(item, media))}
          onOpen={() => openAttachment(item.id)}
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
        <NoteCard
          key={note.id}
          note={note}
          badge={renderCutBadge(note.at)}
          action={renderRemoveButton(
            { id: note.id, kind: 'note' },
            t('record.note.at', { time: formatClockTime(note.at) }),
          )}
        />
      ))}
      {removal && (
        <ConfirmSheet
          isOpen
          title={t(`record.editor.removeTitle.${removal.kind}`)}
          message={t('record.editor.removeMessage')}
          confirmLabel={t('common.remove')}
          isDestructive
          isLoading={remove.isPending}
          error={remove.error}
          onConfirm={() => remove.mutate(removal)}
          onClose={() => setRemoval(null)}
        />
      )}
      <MediaPermissionSheet isOpen={isPermissionDenied} onClose={dismissPermissionDenial} />
      {viewer}
    </>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginTop: -spacing.sm, marginHorizontal: -spacing.md },
});
