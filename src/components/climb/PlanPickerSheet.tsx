import { FlashList } from '@shopify/flash-list';
import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import type { PlanSummary } from '../../domain/plan/plan';
import type { Instant } from '../../domain/time/instant';
import { usePlanSummaries } from '../../hooks/plans/usePlanSummaries';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { useRuntime } from '../../hooks/useRuntime';
import { formatTotals } from '../../i18n/formatQuantity';
import { formatDay } from '../../i18n/formatTime';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { QueryState } from '../common/QueryState';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';
import { RouteThumbnail } from '../map/RouteThumbnail';

const THUMBNAIL_SIZE = 64;

interface PlanPickerSheetProps {
  title: string;
  message?: string;
  footer?: ReactNode;
  onSelect(planId: string): void;
  onClose(): void;
}

/** Returns the plans that have a route, those that start nearest to `now` first. */
function listFollowablePlans(plans: PlanSummary[], now: Instant): PlanSummary[] {
  return plans
    .filter(({ overview }) => overview.routePointCount >= 2)
    .sort((left, right) => Math.abs(left.startAt - now) - Math.abs(right.startAt - now));
}

function PlanOption({ plan, now, onPress }: { plan: PlanSummary; now: Instant; onPress(): void }) {
  const { t } = useTranslation();
  const { thumbnailPath, distanceM, ascentM, standardMin } = plan.overview;
  return (
    <Touchable onPress={onPress} style={styles.option}>
      <RouteThumbnail path={thumbnailPath} size={THUMBNAIL_SIZE} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {plan.title || t('plan.untitled')}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {formatDay(plan.startAt, now)}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {formatTotals(distanceM, ascentM, standardMin)}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Open while it is mounted. */
export function PlanPickerSheet({ message, onSelect, ...sheetProps }: PlanPickerSheetProps) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const now = useRuntime().services.clock.now();
  const query = usePlanSummaries();

  function openPlans() {
    sheetProps.onClose();
    openRoute('/plans');
  }

  const emptyState = (
    <EmptyState
      icon={PathIcon}
      title={t('climb.planPicker.empty')}
      message={t('climb.planPicker.emptyMessage')}
    >
      <Button variant="secondary" label={t('climb.planPicker.openPlans')} onPress={openPlans} />
    </EmptyState>
  );
  return (
    <Sheet isOpen isScrollable={false} {...sheetProps}>
      {message ? <AppText tone="secondary">{message}</AppText> : null}
      <QueryState query={query} skeletonHeights={[80, 80, 80]}>
        {(plans) => (
          <FlashList
            data={listFollowablePlans(plans, now)}
            keyExtractor={({ id }) => id}
            ListEmptyComponent={emptyState}
            renderItem={({ item }) => (
              <PlanOption plan={item} now={now} onPress={() => onSelect(item.id)} />
            )}
          />
        )}
      </QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  text: { flex: 1 },
});
