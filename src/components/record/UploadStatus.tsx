import { useRouter } from 'expo-router';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, iconSizes, spacing } from '../../constants/theme';
import type { UploadProgress } from '../../domain/record/uploadProgress';
import { useRecordUploads } from '../../hooks/records/useRecordUploads';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import { formatPercent } from '../../i18n/formatQuantity';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';

/** The codes of a file that the phone no longer has, or that the server cannot decode. */
const UNREADABLE_FILE_CODES = ['media_file_missing', 'unsupported_media'];

function ProgressCard({ progress }: { progress: UploadProgress | null }) {
  const { t } = useTranslation();
  const title = progress
    ? t(`record.upload.${progress.kind}`, { number: progress.number, total: progress.total })
    : t('record.upload.sending');
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <CloudArrowUpIcon size={iconSizes.md} color={colors.primary} />
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        {progress && (
          <AppText variant="caption" tone="secondary">
            {formatPercent(progress.fraction)}
          </AppText>
        )}
      </View>
      {progress && <ProgressBar label={title} fraction={progress.fraction} />}
    </Card>
  );
}

interface UploadStatusProps {
  /** Omit it for the uploads of every record. */
  recordId?: string;
  style?: StyleProp<ViewStyle>;
}

/** Shows the progress of uploads, or why they wait. Renders nothing once all is on the server. */
export function UploadStatus({ recordId, style }: UploadStatusProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const isOnline = useIsOnline();
  const isSignedIn = useSession().status === 'signedIn';
  const { queuedUploads, progress, isDelayed, retry } = useRecordUploads(recordId);
  if (queuedUploads.length === 0) return null;

  function renderStatus() {
    const retryAction = { label: t('record.upload.retry'), onPress: retry };
    const failureCode = queuedUploads.find(({ state }) => state === 'failed')?.errorCode;
    const waiting = { icon: ClockIcon, title: t('record.upload.waiting') };
    if (!isSignedIn) {
      return (
        <Banner
          icon={DeviceMobileIcon}
          title={t('record.upload.signedOut')}
          message={t('record.upload.signedOutMessage')}
          action={{ label: t('common.signIn'), onPress: () => router.push('/sign-in') }}
        />
      );
    }
    if (failureCode) {
      const message = UNREADABLE_FILE_CODES.includes(failureCode)
        ? t('record.upload.unreadable')
        : t('record.upload.refused');
      return (
        <Banner
          tone="error"
          title={t('record.upload.failed')}
          message={message}
          action={retryAction}
        />
      );
    }
    if (!isOnline) {
      return <Banner {...waiting} tone="warning" message={t('record.upload.waitingMessage')} />;
    }
    if (isDelayed) {
      const message = t('record.upload.delayedMessage');
      return <Banner {...waiting} tone="warning" message={message} action={retryAction} />;
    }
    return <ProgressCard progress={progress} />;
  }

  return <View style={style}>{renderStatus()}</View>;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
