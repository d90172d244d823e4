import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createEmailSchema } from '../../domain/user/signInInput';
import type { User } from '../../domain/user/user';
import { useRuntime } from '../../hooks/useRuntime';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { FormTextField } from '../common/FormTextField';
import { AppleSignInButton } from './AppleSignInButton';
import { formatSignInError } from './formatSignInError';
import { StepHeading } from './StepHeading';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
  onSignedIn(user: User): void;
}

export function EmailStep({ initialEmail, onCodeSent, onSignedIn }: EmailStepProps) {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const { control, handleSubmit } = useForm({
    defaultValues: { email: initialEmail },
    resolver: zodResolver(z.object({ email: createEmailSchema(t('auth.email.invalid')) })),
  });
  const codeRequest = useMutation({
    mutationFn: account.requestCode,
    onSuccess: (_, email) => onCodeSent(email),
  });
  const submitForm = handleSubmit(({ email }) => codeRequest.mutate(email));

  return (
    <>
      <StepHeading title={t('auth.email.title')} message={t('auth.email.message')} />
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <FieldError message={formatSignInError(codeRequest.error)} />
      <Button
        label={t('auth.email.submit')}
        isLoading={codeRequest.isPending}
        onPress={submitForm}
      />
      <AppleSignInButton onSignedIn={onSignedIn} />
    </>
  );
}
