import { FlashList } from '@shopify/flash-list';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { groupPlans } from '../../domain/plan/groupPlans';
import type { PlanSummary } from '../../domain/plan/plan';
import { MINUTE_MS } from '../../domain/time/instant';
import { useOpenClimb } from '../../hooks/climb/useOpenClimb';
import { useNow } from '../../hooks/useNow';
import { SectionLabel } from '../common/SectionLabel';
import { AdCard } from '../purchases/AdCard';
import { PlanCard } from './PlanCard';

type PlanListItem = PlanSummary | 'upcoming' | 'past';

export function PlanList({ plans }: { plans: PlanSummary[] }) {
  const { t } = useTranslation();
  // In whole minutes, so that an unchanged card does not render again.
  const now = startOfMinute(useNow(MINUTE_MS)).getTime();
  const climbedPlanId = useOpenClimb()?.planId;
  const { upcoming, past } = groupPlans(plans, now);
  const items: PlanListItem[] = [];
  if (upcoming.length > 0) items.push('upcoming', ...upcoming);
  if (past.length > 0) items.push('past', ...past);

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      // A new plan must appear in view, and not be inserted above the scroll position.
      maintainVisibleContentPosition={{ disabled: true }}
      style={styles.list}
      contentContainerStyle={styles.content}
      ListFooterComponent={AdCard}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {typeof item === 'string' ? (
            <SectionLabel>{t(`plan.list.${item}`)}</SectionLabel>
          ) : (
            <PlanCard plan={item} now={now} isBeingClimbed={item.id === climbedPlanId} />
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.page },
  content: { paddingHorizontal: spacing.page, paddingBottom: spacing.lg },
  item: { paddingBottom: spacing.md },
});
