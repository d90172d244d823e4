import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OtpInputRef } from 'react-native-otp-entry';

import { isNetworkError } from '../../api/apiError';
import { SIGN_IN_CODE_LENGTH } from '../../domain/user/signInInput';
import type { User } from '../../domain/user/user';
import { useRuntime } from '../../hooks/useRuntime';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { CodeInput } from './CodeInput';
import { formatSignInError } from './formatSignInError';
import { ResendCodeButton } from './ResendCodeButton';
import { StepHeading } from './StepHeading';

interface CodeStepProps {
  email: string;
  onSignedIn(user: User): void;
}

export function CodeStep({ email, onSignedIn }: CodeStepProps) {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const codeInput = useRef<OtpInputRef>(null);
  const [code, setCode] = useState('');

  function clearCode() {
    codeInput.current?.clear();
    setCode('');
  }

  const signIn = useMutation({
    mutationFn: (enteredCode: string) => account.signInWithCode(email, enteredCode),
    onSuccess: (user) => onSignedIn(user),
    // A code that did not reach the server is kept for the next try.
    onError: (error) => !isNetworkError(error) && clearCode(),
  });

  return (
    <>
      <StepHeading title={t('auth.code.title')} message={t('auth.code.message', { email })} />
      <CodeInput ref={codeInput} onChange={setCode} onFilled={signIn.mutate} />
      <FieldError message={formatSignInError(signIn.error)} />
      <Button
        label={t('auth.code.submit')}
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={signIn.isPending}
        onPress={() => signIn.mutate(code)}
      />
      <ResendCodeButton
        email={email}
        onSent={() => {
          clearCode();
          signIn.reset();
        }}
      />
    </>
  );
}
