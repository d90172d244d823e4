import { useTranslation } from 'react-i18next';

import type { Climb } from '../../domain/climb/climb';
import { getPathLengthM } from '../../domain/geo/pathDistance';
import { isAwaitingDescent } from '../../domain/plan/noticeStatus';
import { useClimbStatus } from '../../hooks/climb/useClimbStatus';
import { useFinishClimb } from '../../hooks/climb/useFinishClimb';
import { useNoticeStatus } from '../../hooks/notices/useNoticeStatus';
import { usePlan } from '../../hooks/plans/usePlan';
import { formatDistance } from '../../i18n/formatQuantity';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ClimbStats } from './ClimbStats';

/** Open while it is mounted. */
export function FinishSheet({ climb, onClose }: { climb: Climb; onClose(): void }) {
  const { t } = useTranslation();
  const status = useClimbStatus(climb);
  const finish = useFinishClimb();
  const noticeStatus = useNoticeStatus(usePlan(climb.planId).data ?? null);
  const { guidance } = status;

  return (
    <ConfirmSheet
      isOpen
      title={t('climb.finish.title')}
      confirmLabel={t('climb.finish.label')}
      cancelLabel={t('climb.finish.keepClimbing')}
      isLoading={finish.isPending}
      error={finish.error}
      onConfirm={() => finish.mutate()}
      onClose={onClose}
    >
      <ClimbStats status={status} />
      <AppText tone="secondary">{t('climb.finish.message')}</AppText>
      {isAwaitingDescent(noticeStatus) && (
        <AppText tone="secondary">{t('climb.finish.reportsDescent')}</AppText>
      )}
      {guidance && !guidance.arrival && (
        <Banner
          tone="warning"
          title={t('climb.finish.notAtEnd', {
            distance: formatDistance(getPathLengthM(guidance.route.path) - guidance.progressM),
          })}
          message={t('climb.finish.onlyWhenDown')}
        />
      )}
    </ConfirmSheet>
  );
}
