import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { showErrorToast } from '../../lib/toast/showToast';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';

export function ShareLinkCard({ shareUrl }: { shareUrl: string }) {
  const { t } = useTranslation();
  const copy = useMutation({
    mutationFn: (url: string) => setStringAsync(url),
    onError: showErrorToast,
  });
  const isCopied = copy.isSuccess && copy.variables === shareUrl;

  return (
    <Card>
      <View style={styles.link}>
        <AppText variant="caption" tone="secondary" numberOfLines={1} ellipsizeMode="middle">
          {shareUrl.replace(/^https?:\/\//, '')}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          icon={isCopied ? CheckIcon : CopyIcon}
          label={t(isCopied ? 'sharing.link.copied' : 'sharing.link.copy')}
          onPress={() => copy.mutate(shareUrl)}
        />
        <Button
          variant="secondary"
          icon={EyeIcon}
          label={t('sharing.link.preview')}
          onPress={() => openURL(shareUrl).catch(showErrorToast)}
        />
      </ButtonRow>
      <AppText variant="caption" tone="secondary">
        {t('sharing.link.hint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.background },
});
