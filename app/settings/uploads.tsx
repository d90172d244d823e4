import { useMutation } from '@tanstack/react-query';
import { CloudCheckIcon } from 'phosphor-react-native/src/icons/CloudCheck';
import { useTranslation } from 'react-i18next';

import { NETWORK_ERROR_CODE } from '../../src/api/apiError';
import { SignInButton } from '../../src/components/auth/SignInButton';
import { AppText } from '../../src/components/common/AppText';
import { Button } from '../../src/components/common/Button';
import { EmptyState } from '../../src/components/common/EmptyState';
import { OfflineChip } from '../../src/components/common/OfflineChip';
import { Screen } from '../../src/components/common/Screen';
import { SectionLabel } from '../../src/components/common/SectionLabel';
import { FailedUploadList } from '../../src/components/settings/FailedUploadList';
import { WaitingUploadList } from '../../src/components/settings/WaitingUploadList';
import { useRuntime } from '../../src/hooks/useRuntime';
import { useSession } from '../../src/hooks/useSession';
import { useUploads } from '../../src/hooks/useUploads';
import { showErrorToast, showToast } from '../../src/lib/toast/showToast';

export default function UploadsScreen() {
  const { t } = useTranslation();
  const isSignedIn = useSession().status === 'signedIn';
  const uploads = useUploads();
  const { flushAll, store } = useRuntime().uploads;
  const flush = useMutation({
    mutationFn: flushAll,
    onSuccess() {
      const isUnreachable = store
        .getState()
        .uploads.some(({ errorCode }) => errorCode === NETWORK_ERROR_CODE);
      if (isUnreachable) showToast(t('common.errors.network'), 'error');
    },
    onError: showErrorToast,
  });
  const failedUploads = uploads.filter((upload) => upload.state === 'failed');
  const waitingUploads = uploads.filter((upload) => upload.state === 'pending');

  const footer = isSignedIn ? (
    <Button
      label={t('settings.uploads.sendNow')}
      isLoading={flush.isPending}
      onPress={() => flush.mutate()}
    />
  ) : (
    <SignInButton />
  );

  return (
    <Screen title={t('settings.uploads.title')} footer={waitingUploads.length > 0 && footer}>
      <OfflineChip />
      {uploads.length === 0 && (
        <EmptyState
          icon={CloudCheckIcon}
          title={t('settings.uploads.emptyTitle')}
          message={t('settings.uploads.emptyMessage')}
        />
      )}
      {failedUploads.length > 0 && (
        <>
          <SectionLabel>{t('settings.uploads.failedSection')}</SectionLabel>
          <FailedUploadList uploads={failedUploads} />
        </>
      )}
      {waitingUploads.length > 0 && (
        <>
          <SectionLabel>{t('settings.uploads.waitingSection')}</SectionLabel>
          <WaitingUploadList uploads={waitingUploads} />
          <AppText variant="caption" tone="secondary">
            {t(isSignedIn ? 'settings.uploads.waitingHint' : 'settings.uploads.signedOutHint')}
          </AppText>
        </>
      )}
    </Screen>
  );
}
