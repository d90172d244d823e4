import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SECOND_MS } from '../../domain/time/instant';
import { useNow } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import { showToast } from '../../lib/toast/showToast';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { formatSignInError } from './formatSignInError';

const RESEND_DELAY_MS = 45 * SECOND_MS;

export function ResendCodeButton({ email, onSent }: { email: string; onSent(): void }) {
  const { t } = useTranslation();
  const { account, services } = useRuntime();
  const now = useNow();
  const [sentAt, setSentAt] = useState(now);
  const codeRequest = useMutation({
    mutationFn: () => account.requestCode(email),
    onSuccess() {
      setSentAt(services.clock.now());
      showToast(t('auth.code.resent'));
      onSent();
    },
  });

  const remainingSeconds = Math.ceil((sentAt + RESEND_DELAY_MS - now) / SECOND_MS);
  const isDelayed = remainingSeconds > 0;
  const remainingTime = `0:${String(remainingSeconds).padStart(2, '0')}`;
  return (
    <>
      <Button
        variant={isDelayed ? 'text' : 'link'}
        label={isDelayed ? t('auth.code.resendLater', { remainingTime }) : t('auth.code.resend')}
        isDisabled={isDelayed}
        isLoading={codeRequest.isPending}
        onPress={codeRequest.mutate}
      />
      <FieldError message={formatSignInError(codeRequest.error)} />
    </>
  );
}
