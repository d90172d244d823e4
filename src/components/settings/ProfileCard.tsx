import { useRouter } from 'expo-router';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useSession } from '../../hooks/useSession';
import { DisplayNameForm } from '../auth/DisplayNameForm';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';

export function ProfileCard() {
  const { t } = useTranslation();
  const router = useRouter();
  const { user } = useSession();
  const [isEditing, setIsEditing] = useState(false);

  if (!user) {
    return (
      <Card>
        <AppText variant="heading">{t('settings.profile.signInTitle')}</AppText>
        <AppText variant="caption" tone="secondary">
          {t('settings.profile.signInMessage')}
        </AppText>
        <Button
          label={t('common.signIn')}
          onPress={() => router.push('/sign-in?destination=map')}
        />
      </Card>
    );
  }

  const [initial] = user.displayName;
  return (
    <Card style={styles.signedIn}>
      <View aria-hidden style={styles.avatar}>
        <AppText variant="stat" tone="primary" allowFontScaling={false}>
          {initial?.toUpperCase()}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2}>
          {user.displayName || t('settings.profile.unnamed')}
        </AppText>
        <AppText variant="caption" tone="secondary" numberOfLines={1}>
          {user.email ?? t('settings.profile.appleAccount')}
        </AppText>
      </View>
      <IconButton
        variant="filled"
        icon={PencilSimpleIcon}
        label={t('settings.profile.edit')}
        onPress={() => setIsEditing(true)}
      />
      <Sheet
        isOpen={isEditing}
        title={t('settings.profile.edit')}
        onClose={() => setIsEditing(false)}
      >
        <AppText tone="secondary">{t('auth.name.message')}</AppText>
        <DisplayNameForm
          user={user}
          submitLabel={t('common.save')}
          onSaved={() => setIsEditing(false)}
        />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  signedIn: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: sizes.climbTarget,
    height: sizes.climbTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primaryTint,
  },
  text: { flex: 1 },
});
