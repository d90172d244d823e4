import { useRouter } from 'expo-router';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { useTranslation } from 'react-i18next';

import { NETWORK_ERROR_CODE } from '../../api/apiError';
import { DESCENT_REPORT_LATE_MS } from '../../domain/plan/noticeStatus';
import { DAY_MS, HOUR_MS, type Instant, SECOND_MS } from '../../domain/time/instant';
import type { Upload } from '../../domain/upload/upload';
import { useNow } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { useOtherAccountReportTime, useUploads } from '../../hooks/useUploads';
import { showErrorToast } from '../../lib/toast/showToast';
import { Banner } from '../common/Banner';

/** That account may never sign in on this phone again, so its banner must end by itself. */
const SIGNED_OUT_BANNER_DURATION_MS = 7 * DAY_MS;

/** Stays on every tab until the oldest unsent descent report has gone out. */
export function DescentReportBanner() {
  const upload = useUploads().find(({ kind }) => kind === 'descentReport');
  const otherAccountReportAt = useOtherAccountReportTime();
  if (upload) return <UnsentReportBanner upload={upload} />;
  return otherAccountReportAt === null ? null : (
    <SignedOutReportBanner queuedAt={otherAccountReportAt} />
  );
}

function SignedOutReportBanner({ queuedAt }: { queuedAt: Instant }) {
  const { t } = useTranslation();
  const router = useRouter();
  const isSignedOut = useSession().status === 'signedOut';
  const now = useNow(HOUR_MS);
  if (now - queuedAt > SIGNED_OUT_BANNER_DURATION_MS) return null;

  const action = { label: t('common.signIn'), onPress: () => router.push('/sign-in') };
  return (
    <Banner
      tone="danger"
      title={t('notice.descent.failedTitle')}
      message={t('notice.descent.signedOutMessage')}
      action={isSignedOut ? action : undefined}
    />
  );
}

function UnsentReportBanner({ upload }: { upload: Upload }) {
  const { t } = useTranslation();
  const { uploads } = useRuntime();
  const isLate = useNow(5 * SECOND_MS) - upload.createdAt >= DESCENT_REPORT_LATE_MS;
  const hasFailed = upload.errorCode !== null && upload.errorCode !== NETWORK_ERROR_CODE;
  const action = {
    label: t('notice.retry'),
    onPress: () => uploads.flushAll().catch(showErrorToast),
  };

  if (isLate || hasFailed) {
    return (
      <Banner
        tone="danger"
        title={t('notice.descent.failedTitle')}
        message={t(isLate ? 'notice.descent.lateMessage' : 'notice.descent.failedMessage')}
        action={action}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon={ClockIcon}
      title={t('notice.descent.waitingTitle')}
      message={t('notice.descent.waitingMessage')}
      action={action}
    />
  );
}
