import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { useTranslation } from 'react-i18next';

import { NETWORK_ERROR_CODE } from '../../api/apiError';
import { DESCENT_REPORT_LATE_MS } from '../../domain/plan/noticeStatus';
import { SECOND_MS } from '../../domain/time/instant';
import type { Upload } from '../../domain/upload/upload';
import { useNow } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import { useUploads } from '../../hooks/useUploads';
import { showErrorToast } from '../../lib/toast/showToast';
import { Banner } from '../common/Banner';

/** Stays on every tab until the oldest unsent descent report has gone out. */
export function DescentReportBanner() {
  const upload = useUploads().find(({ kind }) => kind === 'descentReport');
  return upload ? <UnsentReportBanner upload={upload} /> : null;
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
