import { useMutation, useQuery } from '@tanstack/react-query';
import { AppleLogoIcon } from 'phosphor-react-native/src/icons/AppleLogo';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, iconSizes, radii, sizes, spacing } from '../../constants/theme';
import type { User } from '../../domain/user/user';
import { useRuntime } from '../../hooks/useRuntime';
import { AppText } from '../common/AppText';
import { FieldError } from '../common/FieldError';
import { Touchable } from '../common/Touchable';
import { formatSignInError } from './formatSignInError';

/** Apple's guidelines allow only a white or a black button, so it is not the common Button. */
export function AppleSignInButton({ onSignedIn }: { onSignedIn(user: User): void }) {
  const { t } = useTranslation();
  const { account, services } = useRuntime();
  const { data: isAvailable } = useQuery({
    queryKey: ['appleSignInAvailability'],
    queryFn: () => services.appleSignIn.isAvailable(),
  });
  const signIn = useMutation({
    mutationFn: account.signInWithApple,
    onSuccess: (user) => user && onSignedIn(user),
  });
  if (!isAvailable) return null;

  return (
    <>
      <Touchable disabled={signIn.isPending} onPress={() => signIn.mutate()} style={styles.button}>
        {signIn.isPending ? (
          <ActivityIndicator aria-hidden color={colors.background} />
        ) : (
          <AppleLogoIcon size={iconSizes.md} color={colors.background} weight="fill" />
        )}
        <AppText variant="bodyStrong" style={styles.label}>
          {t('auth.email.apple')}
        </AppText>
      </Touchable>
      <FieldError message={formatSignInError(signIn.error)} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.white,
  },
  label: { color: colors.background },
});
