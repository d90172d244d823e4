import { useTranslation } from 'react-i18next';

import type { Plan } from '../../domain/plan/plan';
import { useFiling } from '../../hooks/notices/useFiling';
import { useNoticeDescription } from '../../hooks/notices/useNoticeDescription';
import { usePlan } from '../../hooks/plans/usePlan';
import { joinDetails } from '../../i18n/formatQuantity';
import { showErrorToast } from '../../lib/toast/showToast';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { FilingRequirementsSheet } from './FilingRequirementsSheet';
import { NOTICE_APPEARANCES } from './noticeAppearances';

/** The notice's line in the check before the start, with a button that files it. */
export function NoticeStatusRow({ planId }: { planId: string }) {
  const { data: plan } = usePlan(planId);
  return plan ? <LoadedNoticeStatusRow plan={plan} /> : null;
}

function LoadedNoticeStatusRow({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const { status, message, problem } = useNoticeDescription(plan);
  const filing = useFiling();
  const actionLabels: Partial<Record<typeof status, string>> = {
    draft: t('notice.fileShort'),
    failed: t('notice.retry'),
    outOfDate: t('notice.sendUpdate'),
  };
  const actionLabel = actionLabels[status];
  const { icon, tone } = NOTICE_APPEARANCES[status];

  return (
    <>
      <ListRow
        icon={icon}
        tone={tone === 'secondary' ? 'warning' : tone}
        title={joinDetails(t('notice.shortTitle'), t(`notice.badges.${status}`))}
        subtitle={
          status === 'filed'
            ? t('notice.reference', { reference: plan.noticeRef })
            : (problem ?? message)
        }
        trailing={
          actionLabel && (
            <Button
              isCompact
              variant="link"
              label={actionLabel}
              onPress={() => filing.filePlan(plan).catch(showErrorToast)}
            />
          )
        }
      />
      <FilingRequirementsSheet
        plan={plan}
        requirements={filing.unmetRequirements}
        onClose={filing.dismissRequirements}
      />
    </>
  );
}
