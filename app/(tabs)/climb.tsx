import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ActiveClimbScreen } from '../../src/components/climb/ActiveClimbScreen';
import { ReadyScreen } from '../../src/components/climb/ReadyScreen';
import { QueryState } from '../../src/components/common/QueryState';
import { Screen } from '../../src/components/common/Screen';
import { useOpenClimb } from '../../src/hooks/climb/useOpenClimb';
import { useActivePlanId } from '../../src/hooks/plans/useActivePlanId';
import { useRuntime } from '../../src/hooks/useRuntime';
import { showErrorToast } from '../../src/lib/toast/showToast';

export default function ClimbScreen() {
  const { t } = useTranslation();
  const { plans } = useRuntime();
  const climb = useOpenClimb();
  const planIdQuery = useActivePlanId();
  const activation = useMutation({ mutationFn: plans.activatePlan, onError: showErrorToast });

  if (climb) return <ActiveClimbScreen key={climb.id} climb={climb} />;
  if (planIdQuery.data === undefined) {
    return (
      <Screen kind="tab" title={t('climb.ready.title')}>
        <QueryState query={planIdQuery}>{() => null}</QueryState>
      </Screen>
    );
  }
  return <ReadyScreen kind="tab" planId={planIdQuery.data} onSelectPlan={activation.mutate} />;
}
