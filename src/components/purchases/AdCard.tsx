import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { RidgeArtwork } from '../common/RidgeArtwork';
import { Touchable } from '../common/Touchable';

const PICTURE_SIZE = 56;
const AD_HREFS = { forecast: '/settings/purchases', sharing: '/settings/sharing' } as const;

/** The app's only ad, which is for its own features. It makes no request and tracks nothing. */
export function AdCard() {
  const { t } = useTranslation();
  const router = useRouter();
  const hasStore = useRuntime().services.billing !== null;
  const { user } = useSession();
  if (user?.adsRemoved) return null;
  const ad = hasStore && !user?.weatherEntitled ? 'forecast' : 'sharing';

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <View>
          <Badge label={t('purchases.ad.label')} />
        </View>
        {hasStore && (
          <Touchable style={styles.remove} onPress={() => router.push('/settings/purchases')}>
            <AppText variant="caption" tone="secondary">
              {t('purchases.products.adRemoval.buy')}
            </AppText>
          </Touchable>
        )}
      </View>
      <Touchable style={styles.content} onPress={() => router.push(AD_HREFS[ad])}>
        <View aria-hidden style={styles.pictureFrame}>
          <RidgeArtwork palette="dawn" style={styles.picture} />
        </View>
        <View style={styles.text}>
          <AppText variant="control">{t(`purchases.ad.${ad}.title`)}</AppText>
          <AppText variant="caption" tone="secondary">
            {t(`purchases.ad.${ad}.message`)}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
  },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  remove: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pictureFrame: { borderRadius: radii.md, overflow: 'hidden' },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE },
  text: { flex: 1 },
});
