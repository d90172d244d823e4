import { useIsFocused, useLocalSearchParams, useRouter } from 'expo-router';
import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Plan } from '../../domain/plan/plan';
import { usePlan } from '../../hooks/plans/usePlan';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { QueryState } from '../common/QueryState';
import { Screen } from '../common/Screen';

const SKELETON_HEIGHTS = [220, 48, 140];

/** Renders a screen for the plan in the route's `id`, or its loading, error or deleted state. */
export function PlanGate({ children }: { children(plan: Plan): ReactNode }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePlan(id);
  // A screen that closes after deleting its plan must not flash the message.
  const isFocused = useIsFocused();
  if (query.data) return <Fragment key={id}>{children(query.data)}</Fragment>;

  return (
    <Screen title={t('plan.editor.screenTitle')}>
      <QueryState query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {() =>
          isFocused && (
            <EmptyState
              icon={PathIcon}
              title={t('plan.editor.missingTitle')}
              message={t('plan.editor.missingMessage')}
            >
              <Button
                label={t('plan.editor.showPlans')}
                onPress={() => router.dismissTo('/plans')}
              />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}
