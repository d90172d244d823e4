import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenClimb } from '../../hooks/climb/useOpenClimb';
import { useRuntime } from '../../hooks/useRuntime';
import { RoundAction } from '../common/RoundAction';
import { NoteSheet } from './NoteSheet';

/** Adds a note to the open climb. */
export function NoteAction() {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const climb = useOpenClimb();
  const [isOpen, setIsOpen] = useState(false);
  if (!climb) return null;
  return (
    <>
      <RoundAction
        icon={NotePencilIcon}
        label={t('record.kind.note')}
        onPress={() => setIsOpen(true)}
      />
      <NoteSheet
        isOpen={isOpen}
        title={t('record.note.title')}
        hint={t('record.note.hint')}
        onSave={(text) => records.addNote(climb.id, text)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
