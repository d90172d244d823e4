import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NOTE_LENGTH } from '../../domain/record/attachment';
import { formatError } from '../../i18n/formatError';
import { noteTextSchema } from '../../lib/records/recordForm';
import { showToast } from '../../lib/toast/showToast';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

interface NoteSheetProps {
  isOpen: boolean;
  title: string;
  hint?: string;
  storedText?: string;
  onSave(text: string): Promise<void>;
  onClose(): void;
}

/** Text that is not saved stays for the next time that the sheet opens. */
export function NoteSheet(props: NoteSheetProps) {
  const { isOpen, title, hint, storedText = '', onSave, onClose } = props;
  const { t } = useTranslation();
  const [unsavedText, setUnsavedText] = useState<string | null>(null);
  const text = unsavedText ?? storedText;
  const validationError = noteTextSchema.safeParse(text).error?.issues[0]?.message;

  const save = useMutation({
    mutationFn: () => onSave(text),
    onSuccess() {
      setUnsavedText(null);
      onClose();
      showToast(t('record.note.saved'));
    },
  });

  const saveButton = (
    <Button
      label={t('record.note.save')}
      isDisabled={text.trim() === '' || validationError !== undefined}
      isLoading={save.isPending}
      onPress={save.mutate}
    />
  );
  return (
    <Sheet isOpen={isOpen} title={title} footer={saveButton} onClose={onClose}>
      <TextField
        autoFocus
        multiline
        label={t('record.note.label')}
        placeholder={t('record.note.placeholder')}
        hint={hint}
        characterLimit={MAX_NOTE_LENGTH}
        error={validationError ?? (save.error && formatError(save.error))}
        value={text}
        onChangeText={setUnsavedText}
      />
    </Sheet>
  );
}
