import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createDisplayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '../../domain/user/signInInput';
import type { User } from '../../domain/user/user';
import { useRuntime } from '../../hooks/useRuntime';
import { formatError } from '../../i18n/formatError';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { FormTextField } from '../common/FormTextField';

interface DisplayNameFormProps {
  user: User;
  submitLabel: string;
  onSaved(): void;
}

export function DisplayNameForm({ user, submitLabel, onSaved }: DisplayNameFormProps) {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const displayNameSchema = createDisplayNameSchema({
    required: t('auth.name.required'),
    tooLong: t('auth.name.tooLong', { maxLength: MAX_DISPLAY_NAME_LENGTH }),
  });
  const { control, handleSubmit } = useForm({
    defaultValues: { displayName: user.displayName },
    resolver: zodResolver(z.object({ displayName: displayNameSchema })),
  });
  const save = useMutation({
    mutationFn: (displayName: string) => account.saveDisplayName(user.id, displayName),
    onSuccess: () => onSaved(),
  });
  const submitForm = handleSubmit(({ displayName }) => save.mutate(displayName));

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('auth.name.label')}
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="nickname"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <FieldError message={save.error && formatError(save.error)} />
      <Button label={submitLabel} isLoading={save.isPending} onPress={submitForm} />
    </>
  );
}
