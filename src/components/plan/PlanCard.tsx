import { useRouter } from 'expo-router';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { PersonSimpleHikeIcon } from 'phosphor-react-native/src/icons/PersonSimpleHike';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { isAwaitingDescent } from '../../domain/plan/noticeStatus';
import type { PlanSummary } from '../../domain/plan/plan';
import type { Instant } from '../../domain/time/instant';
import { useIsPathSaved } from '../../hooks/map/useIsPathSaved';
import { useNoticeStatus } from '../../hooks/notices/useNoticeStatus';
import { formatTotals } from '../../i18n/formatQuantity';
import { formatDateRange } from '../../i18n/formatTime';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { RouteThumbnail } from '../map/RouteThumbnail';
import { NoticeBadge } from '../notice/NoticeBadge';

const MAX_THUMBNAIL_SIZE = 92;
const THUMBNAIL_SHARE_OF_WIDTH = 0.24;

interface PlanCardProps {
  plan: PlanSummary;
  now: Instant;
  isBeingClimbed: boolean;
}

export const PlanCard = memo(function PlanCard({ plan, now, isBeingClimbed }: PlanCardProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { width } = useWindowDimensions();
  const { routePointCount, distanceM, ascentM, standardMin, thumbnailPath } = plan.overview;
  const isMapSaved = useIsPathSaved(routePointCount > 0 ? thumbnailPath : null);
  const isDescentDue = isAwaitingDescent(useNoticeStatus(plan)) && now > plan.plannedDescentAt;

  return (
    <Card onPress={() => router.push(`/plan/${plan.id}`)} style={styles.card}>
      <RouteThumbnail
        path={thumbnailPath}
        size={Math.min(MAX_THUMBNAIL_SIZE, Math.round(width * THUMBNAIL_SHARE_OF_WIDTH))}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {plan.title || t('plan.untitled')}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {formatDateRange(plan.startAt, plan.plannedDescentAt, now)}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {routePointCount > 1
            ? formatTotals(distanceM, ascentM, standardMin)
            : t('plan.list.noRoute')}
        </AppText>
        <View style={styles.badges}>
          {isBeingClimbed && (
            <Badge tone="primary" icon={PersonSimpleHikeIcon} label={t('plan.list.climbing')} />
          )}
          <NoticeBadge plan={plan} />
          {isDescentDue && (
            <Badge tone="warning" icon={WarningIcon} label={t('notice.descent.due')} />
          )}
          {isMapSaved && <Badge icon={CheckIcon} label={t('plan.list.mapSaved')} />}
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: spacing.md },
  text: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2, marginTop: 2 },
});
