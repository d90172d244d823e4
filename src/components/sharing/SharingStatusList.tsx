import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useTranslation } from 'react-i18next';

import { useOpenClimb } from '../../hooks/climb/useOpenClimb';
import { useSharingSummary } from '../../hooks/sharing/useSharingSummary';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useUpload } from '../../hooks/useUploads';
import { formatErrorCode } from '../../i18n/formatError';
import { formatAge, formatTimeFromNow } from '../../i18n/formatTime';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { RetryUploadButton } from '../settings/RetryUploadButton';

function LastSentRow() {
  const { t } = useTranslation();
  const { user } = useSession();
  const climb = useOpenClimb();
  const now = useNow();
  const { isEnabled, isClimbOfOtherAccount, sentAt, sentFixAt } = useSharingSummary();
  const isSwitchUnsent = useUpload('sharingSettings', user?.id ?? '') !== undefined;

  if (!isEnabled) {
    const hint = t(isSwitchUnsent ? 'sharing.status.offUnsent' : 'sharing.status.offHint');
    return <ListRow icon={EyeSlashIcon} title={t('sharing.status.off')} subtitle={hint} />;
  }
  if (isClimbOfOtherAccount) {
    return <ListRow icon={EyeSlashIcon} title={t('sharing.status.otherAccount')} />;
  }
  if (sentAt === null || sentFixAt === null) {
    const state = climb ? 'notSent' : 'idle';
    return (
      <ListRow
        icon={BroadcastIcon}
        tone="primary"
        title={t(`sharing.status.${state}`)}
        subtitle={t(`sharing.status.${state}Hint`)}
      />
    );
  }
  return (
    <ListRow
      icon={CheckCircleIcon}
      tone="primary"
      title={t('sharing.status.sent', { time: formatTimeFromNow(sentAt, now) })}
      subtitle={
        climb?.state === 'paused'
          ? t('sharing.status.pausedHint')
          : t('sharing.status.sentHint', { age: formatAge(sentFixAt, now) })
      }
    />
  );
}

export function SharingStatusList() {
  const { t } = useTranslation();
  const isExpired = useSession().status === 'expired';
  const { isClimbShared, waitingCount, failedUpload } = useSharingSummary();

  return (
    <ListGroup>
      <LastSentRow />
      {isClimbShared && waitingCount > 0 && !failedUpload && (
        <ListRow
          icon={CloudSlashIcon}
          tone="warning"
          title={t('sharing.status.waiting', { count: waitingCount })}
          subtitle={t(isExpired ? 'sharing.status.expiredHint' : 'sharing.status.waitingHint')}
        />
      )}
      {failedUpload && (
        <ListRow
          icon={WarningIcon}
          tone="warning"
          title={t('sharing.status.failed')}
          subtitle={formatErrorCode(failedUpload.errorCode)}
          trailing={<RetryUploadButton uploads={[failedUpload]} />}
        />
      )}
    </ListGroup>
  );
}
