import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { NoteView } from '../../domain/record/recordView';
import { useRuntime } from '../../hooks/useRuntime';
import { IconButton } from '../common/IconButton';
import { CutBadge } from './CutBadge';
import { formatNoteLabel } from './formatAttachmentLabel';
import { NoteCard } from './NoteCard';
import { NoteSheet } from './NoteSheet';

interface NoteEditorCardProps {
  note: NoteView;
  isCut: boolean;
  onRemove(): void;
}

export function NoteEditorCard({ note, isCut, onRemove }: NoteEditorCardProps) {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const [isEditing, setIsEditing] = useState(false);
  const item = formatNoteLabel(note);

  const buttons = (
    <View style={styles.buttons}>
      <IconButton
        icon={PencilSimpleIcon}
        tone="secondary"
        label={t('record.editor.edit', { item })}
        onPress={() => setIsEditing(true)}
      />
      <IconButton
        icon={TrashIcon}
        tone="secondary"
        label={t('record.editor.remove', { item })}
        onPress={onRemove}
      />
    </View>
  );
  return (
    <NoteCard note={note} action={buttons}>
      {isCut && <CutBadge />}
      <NoteSheet
        isOpen={isEditing}
        title={t('record.note.editTitle')}
        storedText={note.text}
        onSave={(text) => records.editNote(note.id, text)}
        onClose={() => setIsEditing(false)}
      />
    </NoteCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginVertical: -spacing.sm, marginRight: -spacing.md },
});
