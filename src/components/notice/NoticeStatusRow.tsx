import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Plan } from '../../domain/plan/plan';
import { useFiling } from '../../hooks/notices/useFiling';
import { useNoticeDescription } from '../../hooks/notices/useNoticeDescription';
import { usePlan } from '../../hooks/plans/usePlan';
import { showErrorToast } from '../../lib/toast/showToast';
import { CheckRow } from '../climb/CheckRow';
import { FilingRequirementsSheet } from './FilingRequirementsSheet';
import { NOTICE_APPEARANCES } from './noticeAppearances';

/** The notice's line in the check before the start. It passes only when filed and up to date. */
export function NoticeStatusRow({ planId }: { planId: string }) {
  const { data: plan } = usePlan(planId);
  return plan ? <LoadedNoticeStatusRow plan={plan} /> : null;
}

function LoadedNoticeStatusRow({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { status, message, problem } = useNoticeDescription(plan);
  const filing = useFiling();

  function getFix() {
    const onPress = () => filing.filePlan(plan).catch(showErrorToast);
    if (status === 'filed') return undefined;
    if (status === 'draft') return { label: t('notice.check.file'), onPress };
    if (status === 'outOfDate') return { label: t('notice.check.send'), onPress };
    return { label: t('notice.check.view'), onPress: () => router.navigate(`/plan/${plan.id}`) };
  }

  return (
    <>
      <CheckRow
        icon={NOTICE_APPEARANCES[status].icon}
        title={t('notice.check.title', { status: t(`notice.badges.${status}`) })}
        subtitle={
          status === 'filed'
            ? t('notice.reference', { reference: plan.noticeRef })
            : (problem ?? message)
        }
        fix={getFix()}
      />
      <FilingRequirementsSheet
        plan={plan}
        requirements={filing.unmetRequirements}
        onClose={filing.dismissRequirements}
      />
    </>
  );
}
