import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, tabularNumbers } from '../../constants/theme';
import { SECOND_MS } from '../../domain/time/instant';
import { useNow } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import { showToast } from '../../lib/toast/showToast';
import { AppText } from '../common/AppText';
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
  if (remainingSeconds > 0) {
    const remainingTime = `0:${String(remainingSeconds).padStart(2, '0')}`;
    return (
      <AppText variant="bodyMedium" tone="muted" align="center" style={styles.countdown}>
        {t('auth.code.resendLater', { remainingTime })}
      </AppText>
    );
  }

  return (
    <>
      <Button
        variant="link"
        label={t('auth.code.resend')}
        isLoading={codeRequest.isPending}
        onPress={codeRequest.mutate}
      />
      <FieldError message={formatSignInError(codeRequest.error)} />
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { ...tabularNumbers, paddingVertical: spacing.md },
});
