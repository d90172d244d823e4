import { useRouter } from 'expo-router';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { useTranslation } from 'react-i18next';

import { useSharingSummary } from '../../hooks/sharing/useSharingSummary';
import { joinDetails } from '../../i18n/formatQuantity';
import { formatClockTime } from '../../i18n/formatTime';
import { Chip } from '../common/Chip';

/** Says on the climb's map when a position last went out, and how many are waiting. */
export function SharingChip() {
  const { t } = useTranslation();
  const router = useRouter();
  const { isClimbShared, sentAt, waitingCount, failedUpload } = useSharingSummary();
  if (!isClimbShared) return null;

  const details = joinDetails(
    sentAt !== null && t('sharing.chip.sent', { time: formatClockTime(sentAt) }),
    waitingCount > 0 && t('sharing.chip.waiting', { count: waitingCount }),
  );
  return (
    <Chip
      icon={BroadcastIcon}
      tone={waitingCount > 0 ? 'warning' : 'primary'}
      label={failedUpload ? t('sharing.chip.failed') : details || t('sharing.chip.on')}
      onPress={() => router.push('/settings/sharing')}
    />
  );
}
