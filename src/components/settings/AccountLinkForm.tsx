import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '../../hooks/useGoBack';
import { useIsOnline } from '../../hooks/useIsOnline';
import { credentialsFormSchema } from '../../lib/notices/credentialsFormSchema';
import { showToast } from '../../lib/toast/showToast';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { Screen } from '../common/Screen';

interface AccountLinkFormProps {
  title: string;
  intro: string;
  offlineMessage: string;
  linkAccount(credentials: { email: string; password: string }): Promise<unknown>;
  describeError(error: Error): string;
}

/** A screen that links an account of an outside service, and goes back when it has. */
export function AccountLinkForm({
  title,
  intro,
  offlineMessage,
  linkAccount,
  describeError,
}: AccountLinkFormProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(credentialsFormSchema),
    defaultValues: { email: '', password: '' },
  });
  const link = useMutation({
    mutationFn: linkAccount,
    // The mutation cache would otherwise keep the password for minutes.
    gcTime: 0,
    onSuccess() {
      showToast(t('notice.account.linked'));
      goBack();
    },
  });
  const submit = handleSubmit((credentials) => link.mutate(credentials));

  return (
    <Screen
      title={title}
      footer={
        <Button label={t('notice.account.link')} isLoading={link.isPending} onPress={submit} />
      }
    >
      {link.error && <Banner tone="error" title={describeError(link.error)} />}
      {!link.error && !isOnline && <Banner title={offlineMessage} />}
      <AppText tone="secondary">{intro}</AppText>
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
