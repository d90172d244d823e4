import { useLocalSearchParams, useRouter } from 'expo-router';
import { PersonSimpleHikeIcon } from 'phosphor-react-native/src/icons/PersonSimpleHike';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadyScreen } from '../../src/components/climb/ReadyScreen';
import { Button } from '../../src/components/common/Button';
import { EmptyState } from '../../src/components/common/EmptyState';
import { Screen } from '../../src/components/common/Screen';
import { useOpenClimb } from '../../src/hooks/climb/useOpenClimb';

export default function ClimbReadyScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { planId } = useLocalSearchParams<{ planId?: string }>();
  const climb = useOpenClimb();
  // A climb that starts here must not replace the checks while the screen is closing.
  const [wasClimbOpen] = useState(climb !== null);
  const openClimbTab = () => router.dismissTo('/climb');

  if (climb && wasClimbOpen) {
    return (
      <Screen title={t('climb.ready.title')}>
        <EmptyState
          icon={PersonSimpleHikeIcon}
          title={t('climb.ready.alreadyClimbing.title')}
          message={t('climb.ready.alreadyClimbing.message')}
        >
          <Button label={t('climb.ready.alreadyClimbing.action')} onPress={openClimbTab} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <ReadyScreen
      kind="stack"
      planId={planId ?? null}
      onSelectPlan={(selectedPlanId) => router.setParams({ planId: selectedPlanId })}
      onStarted={openClimbTab}
    />
  );
}
