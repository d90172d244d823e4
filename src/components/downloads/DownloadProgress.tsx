import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { MapArea } from '../../domain/tiles/mapArea';
import { MINUTE_MS } from '../../domain/time/instant';
import { useDownloadAction } from '../../hooks/map/useDownloadAction';
import {
  useAreaProgress,
  useMeanTileSizeBytes,
  type AreaProgress,
} from '../../hooks/map/useMapAreas';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../hooks/useRuntime';
import { formatBytes, joinDetails } from '../../i18n/formatQuantity';
import { formatDuration } from '../../i18n/formatTime';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';

interface DownloadProgressProps {
  title: string;
  /** An area that is downloading or has failed. */
  area: MapArea;
  /** Replaces resuming `area` as the action of the retry button. */
  onRetry?(): void;
}

function describeRunningDownload(progress: AreaProgress, estimatedBytes: number, t: TFunction) {
  const { fraction, sizeBytes, remainingMs } = progress;
  // The estimate gives way to the measured size as the download advances.
  const totalBytes = sizeBytes + (1 - fraction) * estimatedBytes;
  return joinDetails(
    t('downloads.progress', { saved: formatBytes(sizeBytes), total: formatBytes(totalBytes) }),
    remainingMs !== null &&
      t('downloads.timeLeft', { duration: formatDuration(Math.max(1, remainingMs / MINUTE_MS)) }),
  );
}

/** An unfinished download: its progress with Cancel, or its failure with Retry. */
export function DownloadProgress({ title, area, onRetry }: DownloadProgressProps) {
  const { t } = useTranslation();
  const { mapAreas } = useRuntime();
  const runAction = useDownloadAction();
  const progress = useAreaProgress(area);
  const estimatedBytes = area.tileCount * useMeanTileSizeBytes();
  const isOnline = useIsOnline();
  const hasFailed = area.status === 'failed';

  function getStatusText(): string {
    if (hasFailed) return t(`downloads.failures.${area.failure ?? 'incomplete'}`);
    if (!isOnline) return t('downloads.waitingForSignal');
    if (!progress.isRunning) return t('downloads.queued');
    return describeRunningDownload(progress, estimatedBytes, t);
  }

  const action = hasFailed
    ? {
        label: t('downloads.retry'),
        onPress: onRetry ?? (() => runAction(() => mapAreas.retryDownload(area.id))),
      }
    : {
        label: t('common.cancel'),
        onPress: () => runAction(() => mapAreas.cancelDownload(area.id)),
      };
  const isStalled = hasFailed || !isOnline;

  return (
    <View style={styles.progress}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="bodyMedium">{title}</AppText>
          <AppText variant="caption" tone={isStalled ? 'warning' : 'secondary'}>
            {getStatusText()}
          </AppText>
        </View>
        <Button
          {...action}
          variant="secondary"
          isCompact
          accessibilityLabel={`${action.label}: ${title}`}
        />
      </View>
      <ProgressBar
        label={title}
        fraction={progress.fraction}
        tone={isStalled ? 'warning' : 'primary'}
      />
      {progress.isRunning && (
        <AppText variant="small" tone="muted">
          {t('downloads.keepOpen')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
