import { useMutation } from '@tanstack/react-query';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenClimb } from '../../hooks/climb/useOpenClimb';
import { useRuntime } from '../../hooks/useRuntime';
import { useUploads } from '../../hooks/useUploads';
import { showToast } from '../../lib/toast/showToast';
import { Banner } from '../common/Banner';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ListRow } from '../common/ListRow';
import { WaitingUploadList } from './WaitingUploadList';

export function SignOutRow({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const uploads = useUploads();
  const hasOpenClimb = useOpenClimb()?.userId === userId;
  const [isConfirming, setIsConfirming] = useState(false);
  const flush = useMutation({ mutationFn: account.sendWaitingUploads });
  const signOut = useMutation({
    mutationFn: account.signOut,
    onSuccess: () => showToast(t('settings.signOut.done')),
  });

  function openConfirmation() {
    setIsConfirming(true);
    flush.mutate();
  }

  const resultKey = uploads.length > 0 ? 'settings.signOut.unsent' : 'settings.signOut.allSent';
  return (
    <>
      <ListRow
        icon={SignOutIcon}
        title={t('settings.signOut.action')}
        hasChevron={false}
        onPress={openConfirmation}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('settings.signOut.title')}
        message={t(flush.isPending ? 'settings.signOut.sending' : resultKey)}
        confirmLabel={t('settings.signOut.action')}
        isLoading={flush.isPending || signOut.isPending}
        error={signOut.error ?? flush.error}
        onConfirm={() => signOut.mutate()}
        onClose={() => setIsConfirming(false)}
      >
        {!flush.isPending && uploads.some((upload) => upload.kind === 'descentReport') && (
          <Banner
            tone="danger"
            title={t('settings.signOut.descentTitle')}
            message={t('settings.signOut.descentMessage')}
          />
        )}
        {hasOpenClimb && (
          <Banner
            tone="warning"
            title={t('settings.signOut.climbTitle')}
            message={t('settings.signOut.climbMessage')}
          />
        )}
        {uploads.length > 0 && <WaitingUploadList uploads={uploads} />}
      </ConfirmSheet>
    </>
  );
}
