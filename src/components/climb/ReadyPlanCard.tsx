import { CaretUpDownIcon } from 'phosphor-react-native/src/icons/CaretUpDown';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, iconSizes, radii, spacing } from '../../constants/theme';
import type { Plan } from '../../domain/plan/plan';
import { getRouteTotals } from '../../domain/route/routeLegs';
import type { Instant } from '../../domain/time/instant';
import { formatTotals } from '../../i18n/formatQuantity';
import { formatDateRange } from '../../i18n/formatTime';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ContourArtwork } from '../common/ContourArtwork';
import { RouteThumbnail } from '../map/RouteThumbnail';

const MAX_THUMBNAIL_SIZE = 80;
const THUMBNAIL_SHARE_OF_WIDTH = 0.2;

interface ReadyPlanCardProps {
  plan: Plan | null;
  now: Instant;
  onPress(): void;
}

export function ReadyPlanCard({ plan, now, onPress }: ReadyPlanCardProps) {
  const { t } = useTranslation();
  const size = Math.min(MAX_THUMBNAIL_SIZE, useWindowDimensions().width * THUMBNAIL_SHARE_OF_WIDTH);

  function listDetails(): string[] {
    if (!plan) return [t('climb.ready.noPlanDetail')];
    const { distanceM, ascentM, standardMin } = getRouteTotals(plan.route);
    return [
      formatDateRange(plan.startAt, plan.plannedDescentAt, now),
      formatTotals(distanceM, ascentM, standardMin),
    ];
  }

  return (
    <Card onPress={onPress} style={styles.card}>
      {plan ? (
        <RouteThumbnail path={plan.route.path} size={size} />
      ) : (
        <View aria-hidden style={[styles.artwork, { width: size, height: size }]}>
          <ContourArtwork />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {plan ? plan.title || t('plan.untitled') : t('climb.ready.choosePlan')}
        </AppText>
        {listDetails().map((detail) => (
          <AppText key={detail} variant="caption" tone="secondary">
            {detail}
          </AppText>
        ))}
      </View>
      <CaretUpDownIcon size={iconSizes.md} color={colors.textMuted} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  artwork: { borderRadius: radii.md, overflow: 'hidden' },
  text: { flex: 1, gap: 2 },
});
