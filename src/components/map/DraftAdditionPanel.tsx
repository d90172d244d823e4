import { useRouter } from 'expo-router';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getRouteTotals } from '../../domain/route/routeLegs';
import type { DraftAddition } from '../../hooks/map/useDraftPlan';
import { usePlan } from '../../hooks/plans/usePlan';
import { formatDistance, joinDetails } from '../../i18n/formatQuantity';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

interface DraftAdditionPanelProps {
  addition: DraftAddition;
  onUndo(): void;
  onMoveToNewPlan(): void;
}

/** Says which plan a point was added to, so that a stray long press is seen and can be undone. */
export function DraftAdditionPanel({ addition, onUndo, onMoveToNewPlan }: DraftAdditionPanelProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const plan = usePlan(addition.planId).data;
  const pointCount = plan?.route.routePoints.length ?? 1;

  return (
    <>
      <View aria-live="polite">
        <AppText variant="label">{t('map.draft.added')}</AppText>
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {plan?.title || t('map.draft.newPlan')}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {joinDetails(
            t('routeEditor.pointCount', { count: pointCount }),
            plan && pointCount > 1
              ? formatDistance(getRouteTotals(plan.route).distanceM)
              : t('map.draft.advice'),
          )}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          isCompact
          icon={PencilSimpleIcon}
          label={t('routeEditor.title')}
          onPress={() => router.push(`/plan/route/${addition.planId}`)}
        />
        <Button
          variant="secondary"
          isCompact
          icon={ArrowUUpLeftIcon}
          label={t('routeEditor.undo')}
          onPress={onUndo}
        />
      </ButtonRow>
      {addition.isPlanPreexisting && (
        <Button
          variant="text"
          isCompact
          label={t('map.draft.useNewPlan')}
          onPress={onMoveToNewPlan}
        />
      )}
    </>
  );
}
