import { useRouter } from 'expo-router';
import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import type { Plan } from '../../domain/plan/plan';
import { ellipsizeText } from '../../domain/text/ellipsizeText';
import { useLocationAccess } from '../../hooks/map/useLocationAccess';
import { useAreaProgress, useMapAreas } from '../../hooks/map/useMapAreas';
import { useRuntime } from '../../hooks/useRuntime';
import { formatPercent } from '../../i18n/formatQuantity';
import { showErrorToast } from '../../lib/toast/showToast';
import { Chip } from '../common/Chip';
import { OfflineChip } from '../common/OfflineChip';
import { SearchButton } from './SearchButton';

const MAX_CHIP_TITLE_LENGTH = 26;

interface MapTabHeaderProps {
  activePlan: Plan | null;
  onSearch(): void;
  onOpenDownloads(): void;
  onHeightChange(height: number): void;
}

function LocationChip() {
  const { t } = useTranslation();
  const { position } = useRuntime();
  const { permission, isEnabled } = useLocationAccess();
  if (permission === 'granted' && isEnabled) return null;
  const isUndetermined = permission === 'undetermined';
  return (
    <Chip
      icon={isUndetermined ? CrosshairIcon : GpsSlashIcon}
      tone={isUndetermined ? 'primary' : 'warning'}
      label={t(isUndetermined ? 'map.location.undetermined' : 'map.location.denied')}
      onPress={() => position.requestAccess().catch(showErrorToast)}
    />
  );
}

function DownloadChip({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const areas = useMapAreas();
  const area =
    areas.find(({ status }) => status === 'downloading') ??
    areas.find(({ status }) => status === 'failed');
  const { fraction } = useAreaProgress(area);
  if (!area) return null;
  const hasFailed = area.status === 'failed';
  const percent = formatPercent(fraction);
  return (
    <Chip
      icon={DownloadSimpleIcon}
      tone={hasFailed ? 'warning' : 'primary'}
      label={hasFailed ? t('downloads.incomplete') : t('downloads.saving', { percent })}
      onPress={onPress}
    />
  );
}

function PlanChip({ plan: { id, title } }: { plan: Plan }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Chip
      icon={PathIcon}
      label={ellipsizeText(title, MAX_CHIP_TITLE_LENGTH) || t('map.draft.newPlan')}
      onPress={() => router.push(`/plan/${id}`)}
    />
  );
}

/** The search button, and a chip for each state that the climber should know about. */
export function MapTabHeader(props: MapTabHeaderProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={styles.header}
      onLayout={(event) => props.onHeightChange(event.nativeEvent.layout.height)}
    >
      <View style={[styles.statusBarSpacer, { height: top }]} />
      <SearchButton onPress={props.onSearch} />
      <View style={styles.chips}>
        <OfflineChip isOnMap />
        <LocationChip />
        <DownloadChip onPress={props.onOpenDownloads} />
        {props.activePlan && <PlanChip plan={props.activePlan} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: spacing.md,
    right: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  statusBarSpacer: { pointerEvents: 'none' },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
