import { useRouter } from 'expo-router';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/common/Button';
import { EmptyState } from '../../src/components/common/EmptyState';
import { Screen } from '../../src/components/common/Screen';
import { LinkedNoticeAccount } from '../../src/components/notice/LinkedNoticeAccount';
import { NoticeAccountForm } from '../../src/components/notice/NoticeAccountForm';
import { useSession } from '../../src/hooks/useSession';

export default function NoticeAccountScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { status, user } = useSession();
  if (status === 'signedIn' && !user?.noticeAccountLinked) return <NoticeAccountForm />;

  return (
    <Screen title={t('notice.account.title')}>
      {status === 'signedIn' ? (
        <LinkedNoticeAccount />
      ) : (
        <EmptyState
          icon={UserCircleIcon}
          title={t('notice.account.signedOutTitle')}
          message={t('notice.account.signedOutMessage')}
        >
          <Button label={t('common.signIn')} onPress={() => router.push('/sign-in')} />
        </EmptyState>
      )}
    </Screen>
  );
}
