import { useMutation } from '@tanstack/react-query';

import { ActiveClimbScreen } from '../../src/components/climb/ActiveClimbScreen';
import { ReadyScreen } from '../../src/components/climb/ReadyScreen';
import { useOpenClimb } from '../../src/hooks/climb/useOpenClimb';
import { useActivePlan } from '../../src/hooks/plans/useActivePlan';
import { useRuntime } from '../../src/hooks/useRuntime';
import { showErrorToast } from '../../src/lib/toast/showToast';

export default function ClimbScreen() {
  const { plans } = useRuntime();
  const climb = useOpenClimb();
  const activePlan = useActivePlan();
  const activation = useMutation({ mutationFn: plans.activatePlan, onError: showErrorToast });

  if (climb) return <ActiveClimbScreen key={climb.id} climb={climb} />;
  return (
    <ReadyScreen kind="tab" planId={activePlan?.id ?? null} onSelectPlan={activation.mutate} />
  );
}
