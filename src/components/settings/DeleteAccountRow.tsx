import { useMutation } from '@tanstack/react-query';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenClimb } from '../../hooks/climb/useOpenClimb';
import { useRuntime } from '../../hooks/useRuntime';
import { showToast } from '../../lib/toast/showToast';
import { Banner } from '../common/Banner';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ListRow } from '../common/ListRow';

export function DeleteAccountRow({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const hasOpenClimb = useOpenClimb()?.userId === userId;
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: useRuntime().account.deleteAccount,
    onSuccess: () => showToast(t('settings.deletion.done')),
  });

  function openConfirmation() {
    deletion.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <ListRow
        icon={TrashIcon}
        tone="danger"
        titleTone="danger"
        title={t('settings.deletion.action')}
        hasChevron={false}
        onPress={openConfirmation}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('settings.deletion.title')}
        message={t('settings.deletion.message')}
        confirmLabel={t('settings.deletion.confirm')}
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsConfirming(false)}
      >
        <Banner
          tone="warning"
          title={t('settings.deletion.filingsTitle')}
          message={t('settings.deletion.filingsMessage')}
        />
        {hasOpenClimb && (
          <Banner
            tone="warning"
            title={t('settings.deletion.climbTitle')}
            message={t('settings.deletion.climbMessage')}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
