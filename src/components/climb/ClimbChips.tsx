import { GpsIcon } from 'phosphor-react-native/src/icons/Gps';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { getGpsSignal } from '../../domain/climb/gpsSignal';
import type { ClimbStatus } from '../../hooks/climb/useClimbStatus';
import { useIsPathSaved } from '../../hooks/map/useIsPathSaved';
import { joinDetails } from '../../i18n/formatQuantity';
import { Chip } from '../common/Chip';
import { OfflineChip } from '../common/OfflineChip';
import { SharingChip } from '../sharing/SharingChip';
import { describeDaylight, needsSunsetNote } from './describeDaylight';

interface ClimbChipsProps {
  status: ClimbStatus;
  /** True when the sheet has no room for the daylight card, so a chip carries its warning. */
  showsDaylight: boolean;
}

export function ClimbChips({ status, showsDaylight }: ClimbChipsProps) {
  const { t } = useTranslation();
  const { climb, guidance, pauseReason, now } = status;
  const isMapSaved = useIsPathSaved(climb.route?.path ?? null);
  const daylight = guidance?.daylight;

  return (
    <View style={styles.chips}>
      {showsDaylight && daylight && daylight.level !== 'ample' && (
        <Chip
          icon={SunHorizonIcon}
          tone="warning"
          label={joinDetails(
            needsSunsetNote(daylight) && t('climb.daylight.afterSunsetShort'),
            describeDaylight(daylight, now, t),
          )}
        />
      )}
      {!pauseReason && getGpsSignal(climb, now) === 'waiting' && (
        <Chip icon={GpsIcon} tone="warning" label={t('climb.status.waitingForGps')} />
      )}
      <OfflineChip isOnMap detail={isMapSaved ? t('climb.status.mapSaved') : undefined} />
      <SharingChip />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, pointerEvents: 'box-none' },
});
