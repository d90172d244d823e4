import { useMutation } from '@tanstack/react-query';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../hooks/useRuntime';
import { showToast } from '../../lib/toast/showToast';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ListRow } from '../common/ListRow';

export function ResetLinkRow() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const linkReset = useMutation({
    mutationFn: useRuntime().sharing.resetLink,
    onSuccess() {
      setIsConfirming(false);
      showToast(t('sharing.reset.done'));
    },
  });

  function openConfirmation() {
    linkReset.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <ListRow
        icon={ArrowsClockwiseIcon}
        tone="danger"
        title={t('sharing.reset.action')}
        subtitle={t('sharing.reset.hint')}
        onPress={openConfirmation}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('sharing.reset.title')}
        message={t('sharing.reset.message')}
        confirmLabel={t('sharing.reset.action')}
        isDestructive
        isLoading={linkReset.isPending}
        error={linkReset.error}
        onConfirm={() => linkReset.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
