import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/common/AppText';
import { Banner } from '../../src/components/common/Banner';
import { ListGroup } from '../../src/components/common/ListGroup';
import { ListRow } from '../../src/components/common/ListRow';
import { Screen } from '../../src/components/common/Screen';
import { SectionLabel } from '../../src/components/common/SectionLabel';
import { ShirubeMark } from '../../src/components/common/ShirubeMark';
import { spacing } from '../../src/constants/theme';
import { showErrorToast } from '../../src/lib/toast/showToast';

const CREDITS = [
  { key: 'map', url: 'https://maps.gsi.go.jp/development/ichiran.html' },
  { key: 'places', url: 'https://www.gsi.go.jp/' },
  { key: 'font', url: 'https://rsms.me/inter/' },
  { key: 'icons', url: 'https://phosphoricons.com/' },
] as const;

export default function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.about.title')}>
      <View style={styles.identity}>
        <ShirubeMark size={88} />
        <AppText variant="title">{t('common.appName')}</AppText>
        <AppText tone="secondary" align="center">
          {t('common.tagline')}
        </AppText>
        <AppText variant="caption" tone="muted">
          {t('settings.about.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </View>
      <Banner title={t('settings.about.safety')} />
      <SectionLabel>{t('settings.about.credits')}</SectionLabel>
      <ListGroup>
        {CREDITS.map(({ key, url }) => (
          <ListRow
            key={key}
            title={t(`settings.about.${key}`)}
            subtitle={t(`settings.about.${key}Hint`)}
            onPress={() => openURL(url).catch(showErrorToast)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
});
