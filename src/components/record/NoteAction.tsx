import { useMutation } from '@tanstack/react-query';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NOTE_LENGTH } from '../../domain/record/attachment';
import { useOpenClimb } from '../../hooks/climb/useOpenClimb';
import { useRuntime } from '../../hooks/useRuntime';
import { formatError } from '../../i18n/formatError';
import { noteTextSchema } from '../../lib/records/recordForm';
import { showToast } from '../../lib/toast/showToast';
import { Button } from '../common/Button';
import { RoundAction } from '../common/RoundAction';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

/** Adds a note to the open climb. Text that is not saved stays for the next time the sheet opens. */
export function NoteAction() {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const climb = useOpenClimb();
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const validationError = noteTextSchema.safeParse(text).error?.issues[0]?.message;

  const save = useMutation({
    mutationFn: (climbId: string) => records.addNote(climbId, text),
    onSuccess() {
      setText('');
      setIsOpen(false);
      showToast(t('record.note.saved'));
    },
  });

  if (!climb) return null;
  const saveButton = (
    <Button
      label={t('record.note.save')}
      isDisabled={text.trim() === '' || validationError !== undefined}
      isLoading={save.isPending}
      onPress={() => save.mutate(climb.id)}
    />
  );
  return (
    <>
      <RoundAction
        icon={NotePencilIcon}
        label={t('record.kind.note')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('record.note.title')}
        footer={saveButton}
        onClose={() => setIsOpen(false)}
      >
        <TextField
          autoFocus
          multiline
          label={t('record.note.label')}
          placeholder={t('record.note.placeholder')}
          hint={t('record.note.hint')}
          characterLimit={MAX_NOTE_LENGTH}
          error={validationError ?? (save.error && formatError(save.error))}
          value={text}
          onChangeText={setText}
        />
      </Sheet>
    </>
  );
}
