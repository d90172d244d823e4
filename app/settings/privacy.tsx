import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { CloudCheckIcon } from 'phosphor-react-native/src/icons/CloudCheck';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/common/AppText';
import { Card } from '../../src/components/common/Card';
import { Screen } from '../../src/components/common/Screen';
import { colors, iconSizes, spacing } from '../../src/constants/theme';

const TOPICS = [
  { key: 'location', icon: MapPinIcon },
  { key: 'backup', icon: CloudCheckIcon },
  { key: 'sharing', icon: BroadcastIcon },
  { key: 'notice', icon: SealCheckIcon },
  { key: 'records', icon: GlobeIcon },
  { key: 'tracking', icon: EyeSlashIcon },
] as const;

export default function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.privacy.title')}>
      {TOPICS.map(({ key, icon: TopicIcon }) => (
        <Card key={key} style={styles.card}>
          <View style={styles.heading}>
            <TopicIcon size={iconSizes.lg} color={colors.primary} />
            <AppText role="heading" variant="bodyStrong" style={styles.title}>
              {t(`settings.privacy.${key}.title`)}
            </AppText>
          </View>
          <AppText tone="secondary">{t(`settings.privacy.${key}.body`)}</AppText>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
