import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../src/api/apiError';
import { SignInButton } from '../../src/components/auth/SignInButton';
import { EmptyState } from '../../src/components/common/EmptyState';
import { Screen } from '../../src/components/common/Screen';
import { AccountLinkForm } from '../../src/components/settings/AccountLinkForm';
import { UnlinkAccountButton } from '../../src/components/settings/UnlinkAccountButton';
import { useRuntime } from '../../src/hooks/useRuntime';
import { useSession } from '../../src/hooks/useSession';
import { formatError } from '../../src/i18n/formatError';

export default function NoticeAccountScreen() {
  const { t } = useTranslation();
  const { notices } = useRuntime();
  const { status, user } = useSession();

  function describeError(error: Error): string {
    const code = getErrorCode(error);
    if (code === 'notice_credentials_refused') return t('notice.account.refused');
    if (code === 'notice_not_configured') return t('notice.failures.notConfigured');
    return formatError(error);
  }

  if (status === 'signedIn' && !user?.noticeAccountLinked) {
    return (
      <AccountLinkForm
        title={t('notice.account.title')}
        intro={t('notice.account.intro')}
        offlineMessage={t('notice.account.offline')}
        linkAccount={notices.linkAccount}
        describeError={describeError}
      />
    );
  }
  return (
    <Screen title={t('notice.account.title')}>
      {status === 'signedIn' ? (
        <EmptyState
          icon={SealCheckIcon}
          title={t('notice.account.linked')}
          message={t('notice.account.linkedMessage')}
        >
          <UnlinkAccountButton
            message={t('notice.account.unlinkMessage')}
            unlinkAccount={notices.unlinkAccount}
          />
        </EmptyState>
      ) : (
        <EmptyState
          icon={UserCircleIcon}
          title={t('notice.account.signedOutTitle')}
          message={t('notice.account.signedOutMessage')}
        >
          <SignInButton />
        </EmptyState>
      )}
    </Screen>
  );
}
