import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../api/apiError';
import { useGoBack } from '../../hooks/useGoBack';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../hooks/useRuntime';
import { formatError } from '../../i18n/formatError';
import { credentialsFormSchema } from '../../lib/notices/credentialsFormSchema';
import { showToast } from '../../lib/toast/showToast';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { Screen } from '../common/Screen';

export function NoticeAccountForm() {
  const { t } = useTranslation();
  const { notices } = useRuntime();
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(credentialsFormSchema),
    defaultValues: { email: '', password: '' },
  });
  const link = useMutation({
    mutationFn: notices.linkAccount,
    // The mutation cache would otherwise keep the password for minutes.
    gcTime: 0,
    onSuccess() {
      showToast(t('notice.account.linked'));
      goBack();
    },
  });
  const submit = handleSubmit((credentials) => link.mutate(credentials));

  function describeError(error: Error): string {
    const code = getErrorCode(error);
    if (code === 'notice_credentials_refused') return t('notice.account.refused');
    return code === 'notice_not_configured'
      ? t('notice.failures.notConfigured')
      : formatError(error);
  }

  return (
    <Screen
      title={t('notice.account.title')}
      footer={
        <Button label={t('notice.account.link')} isLoading={link.isPending} onPress={submit} />
      }
    >
      {link.error && <Banner tone="error" title={describeError(link.error)} />}
      {!link.error && !isOnline && <Banner title={t('notice.account.offline')} />}
      <AppText tone="secondary">{t('notice.account.intro')}</AppText>
      <FormTextField
        control={control}
        name="email"
        label={t('notice.account.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('notice.account.password')}
        hint={t('notice.account.passwordHint')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
    </Screen>
  );
}
