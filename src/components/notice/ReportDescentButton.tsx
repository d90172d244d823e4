import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../hooks/useRuntime';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';

/** Closes a filing whose climb this phone never started. */
export function ReportDescentButton({ planId }: { planId: string }) {
  const { t } = useTranslation();
  const { notices } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const report = useMutation({
    mutationFn: () => notices.reportDescent(planId),
    onSuccess: () => setIsConfirming(false),
  });

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        label={t('notice.descent.report')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('notice.descent.confirmTitle')}
        message={t('notice.descent.confirmMessage')}
        confirmLabel={t('notice.descent.confirm')}
        isLoading={report.isPending}
        error={report.error}
        onConfirm={() => report.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
