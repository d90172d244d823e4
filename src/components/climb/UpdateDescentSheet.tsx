import { useTranslation } from 'react-i18next';

import type { Climb } from '../../domain/climb/climb';
import { proposeDescentTime } from '../../domain/climb/proposeDescentTime';
import type { Instant } from '../../domain/time/instant';
import { useRuntime } from '../../hooks/useRuntime';
import { showToast } from '../../lib/toast/showToast';
import { DescentTimeSheet } from './DescentTimeSheet';

export function UpdateDescentSheet({ climb, onClose }: { climb: Climb; onClose(): void }) {
  const { t } = useTranslation();
  const { climb: recorder, services } = useRuntime();

  async function saveDescentTime(plannedDescentAt: Instant): Promise<void> {
    await recorder.setPlannedDescent(plannedDescentAt);
    showToast(t('climb.descent.saved'));
  }

  return (
    <DescentTimeSheet
      initialValue={proposeDescentTime(climb, services.clock.now())}
      planDescentAt={climb.planId === null ? null : climb.plannedDescentAt}
      confirmLabel={t('climb.descent.save')}
      onSave={saveDescentTime}
      onClose={onClose}
    />
  );
}
