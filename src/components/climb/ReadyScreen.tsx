import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '../../domain/time/instant';
import { useClimbStart } from '../../hooks/climb/useClimbStart';
import { usePlan } from '../../hooks/plans/usePlan';
import { useNow } from '../../hooks/useNow';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { JapanTimeHint } from '../common/JapanTimeHint';
import { ListGroup } from '../common/ListGroup';
import { OfflineChip } from '../common/OfflineChip';
import { QueryState } from '../common/QueryState';
import { Screen } from '../common/Screen';
import { NoticeStatusRow } from '../notice/NoticeStatusRow';
import { OpenClimbCard } from '../notice/OpenClimbCard';
import { DaylightCheck } from './DaylightCheck';
import { DescentTimeSheet } from './DescentTimeSheet';
import { DeviceChecks } from './DeviceChecks';
import { LocationCheck } from './LocationCheck';
import { PlanPickerSheet } from './PlanPickerSheet';
import { ReadyPlanCard } from './ReadyPlanCard';
import { RouteChecks } from './RouteChecks';
import { SharingCheck } from './SharingCheck';

interface ReadyScreenProps {
  kind: 'tab' | 'stack';
  planId: string | null;
  onSelectPlan(planId: string): void;
  onStarted?(): void;
}

/** "Ready to climb?": the checks before a start. Only a refused location permission blocks it. */
export function ReadyScreen({ kind, planId, onSelectPlan, onStarted }: ReadyScreenProps) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const planQuery = usePlan(planId);
  const { isBlocked, proposedStart, requestStart, confirmStart, cancelStart } = useClimbStart();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const footer = (
    <>
      {isBlocked && (
        <AppText variant="caption" tone="warning" align="center">
          {t('climb.ready.blocked')}
        </AppText>
      )}
      <Button
        icon={PlayIcon}
        label={t('climb.ready.start')}
        isDisabled={isBlocked || planQuery.data === undefined}
        onPress={() => requestStart(planQuery.data ?? null)}
      />
    </>
  );

  return (
    <Screen kind={kind} title={t('climb.ready.title')} action={<OfflineChip />} footer={footer}>
      <OpenClimbCard />
      <QueryState query={planQuery} skeletonHeights={[106, 340]}>
        {(plan) => (
          <>
            <ReadyPlanCard plan={plan} now={now} onPress={() => setIsPickerOpen(true)} />
            <ListGroup>
              <LocationCheck />
              {plan && <RouteChecks plan={plan} />}
              {plan && <DaylightCheck plan={plan} now={now} />}
              {plan && <NoticeStatusRow planId={plan.id} />}
              <SharingCheck />
              <DeviceChecks />
            </ListGroup>
            <JapanTimeHint />
          </>
        )}
      </QueryState>
      {/* Not in the footer, where a second tap on a plan's "Start climb" would land on it. */}
      {planQuery.data !== null && !isBlocked && (
        <Button
          variant="text"
          isCompact
          label={t('climb.ready.withoutPlan')}
          onPress={() => requestStart(null)}
        />
      )}
      {isPickerOpen && (
        <PlanPickerSheet
          title={t('climb.ready.choosePlan')}
          onSelect={(selectedPlanId) => {
            setIsPickerOpen(false);
            onSelectPlan(selectedPlanId);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {proposedStart && (
        <DescentTimeSheet
          initialValue={proposedStart.plannedDescentAt}
          planDescentAt={proposedStart.plan?.plannedDescentAt ?? null}
          note={proposedStart.plan ? undefined : t('climb.descent.withoutPlan')}
          confirmLabel={t('climb.descent.startNow')}
          onSave={(plannedDescentAt) => confirmStart(plannedDescentAt).then(onStarted)}
          onClose={cancelStart}
        />
      )}
    </Screen>
  );
}
