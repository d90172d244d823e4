import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { useTranslation } from 'react-i18next';

import type { Plan } from '../../domain/plan/plan';
import type { RecordView } from '../../domain/record/recordView';
import { useRuntime } from '../../hooks/useRuntime';
import { showErrorToast, showToast } from '../../lib/toast/showToast';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';

/** Makes a plan from the record's track, and offers the plan's map. */
export function DownloadRouteButton({ record }: { record: RecordView }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { records, mapAreas } = useRuntime();
  const creation = useMutation({
    mutationFn: () => records.createPlanFromRecord(record),
    onSuccess: (plan) => plan === null && showToast(t('record.detail.routeTooShort'), 'error'),
    onError: showErrorToast,
  });

  function openPlan(plan: Plan) {
    creation.reset();
    router.push(`/plan/${plan.id}`);
  }

  function downloadMap(plan: Plan) {
    mapAreas.downloadRoute(plan.id, plan.route).catch(showErrorToast);
    openPlan(plan);
  }

  const plan = creation.data;
  return (
    <>
      <Button
        icon={DownloadSimpleIcon}
        label={t('record.detail.downloadRoute')}
        isLoading={creation.isPending}
        onPress={creation.mutate}
      />
      {plan && (
        <Sheet isOpen title={t('record.detail.planCreatedTitle')} onClose={creation.reset}>
          <AppText tone="secondary">{t('record.detail.planCreatedMessage')}</AppText>
          <Button
            icon={DownloadSimpleIcon}
            label={t('record.detail.downloadMap')}
            onPress={() => downloadMap(plan)}
          />
          <Button
            variant="text"
            label={t('record.detail.skipMap')}
            onPress={() => openPlan(plan)}
          />
        </Sheet>
      )}
    </>
  );
}
