import { useMutation } from '@tanstack/react-query';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { REMOTE_CLIMBS_QUERY_KEY, useRemoteClimb } from '../../hooks/notices/useRemoteClimb';
import { useRuntime } from '../../hooks/useRuntime';
import { joinDetails } from '../../i18n/formatQuantity';
import { formatDateTime } from '../../i18n/formatTime';
import { recordQueryKeys } from '../../lib/records/recordQueryKeys';
import { runInBackground } from '../../lib/runtime/runInBackground';
import { showToast } from '../../lib/toast/showToast';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';

/** Offers to finish a climb that another phone left open, such as with a dead battery. */
export function OpenClimbCard() {
  const { t } = useTranslation();
  const { notices, queryClient } = useRuntime();
  const climb = useRemoteClimb();
  const [isConfirming, setIsConfirming] = useState(false);
  const finish = useMutation({
    mutationFn: notices.finishRemoteClimb,
    onSuccess() {
      setIsConfirming(false);
      showToast(t('notice.openClimb.finished'));
      runInBackground(
        'Synchronizing records',
        queryClient.invalidateQueries({ queryKey: recordQueryKeys.sync }),
      );
      return queryClient.invalidateQueries({ queryKey: REMOTE_CLIMBS_QUERY_KEY });
    },
  });
  if (!climb) return null;

  const time = formatDateTime(Date.parse(climb.startedAt));
  return (
    <Banner
      tone="warning"
      icon={DeviceMobileIcon}
      title={t('notice.openClimb.title')}
      message={joinDetails(climb.title, t('notice.openClimb.startedAt', { time }))}
    >
      <Button
        isCompact
        variant="secondary"
        label={t('notice.openClimb.finish')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('notice.openClimb.confirmTitle')}
        message={t('notice.openClimb.confirmMessage')}
        confirmLabel={t('notice.openClimb.confirm')}
        isLoading={finish.isPending}
        error={finish.error}
        onConfirm={() => finish.mutate(climb)}
        onClose={() => setIsConfirming(false)}
      />
    </Banner>
  );
}
