import { useRouter } from 'expo-router';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { CarIcon } from 'phosphor-react-native/src/icons/Car';
import { FlagCheckeredIcon } from 'phosphor-react-native/src/icons/FlagCheckered';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getGpsSignal } from '../../domain/climb/gpsSignal';
import { getElement } from '../../domain/geo/getElement';
import { useClimbCommand } from '../../hooks/climb/useClimbCommand';
import type { ClimbStatus } from '../../hooks/climb/useClimbStatus';
import { useRestoreLogging } from '../../hooks/climb/useRestoreLogging';
import { useRuntime } from '../../hooks/useRuntime';
import { formatRoutePointName } from '../../i18n/formatName';
import { formatDistance } from '../../i18n/formatQuantity';
import { formatAge } from '../../i18n/formatTime';
import { Banner } from '../common/Banner';

/** Shows the most urgent condition of the climb, if there is one. */
export function ClimbBanner({ status, onFinish }: { status: ClimbStatus; onFinish(): void }) {
  const { t } = useTranslation();
  const router = useRouter();
  const runCommand = useClimbCommand();
  const restoreLogging = useRestoreLogging();
  const { hasLoggingFailed, hasWriteFailed } = useStore(useRuntime().climb.store);
  const { climb, guidance, pauseReason, now } = status;
  const { lastFix } = climb.navigation;
  const finishAction = { label: t('climb.actions.finish'), onPress: onFinish };

  if (hasLoggingFailed) {
    return (
      <Banner
        tone="error"
        title={t('climb.status.loggingFailed.title')}
        message={t('climb.status.loggingFailed.message')}
        action={{ label: t('climb.checks.fix'), onPress: restoreLogging }}
      />
    );
  }
  if (getGpsSignal(climb, now) === 'lost') {
    return (
      <Banner
        tone="warning"
        icon={GpsSlashIcon}
        title={t('climb.status.gpsLost.title')}
        message={
          lastFix
            ? t('climb.status.gpsLost.message', { age: formatAge(lastFix.at, now) })
            : t('climb.status.gpsLost.noPositionMessage')
        }
        action={{
          label: t('climb.status.gpsLost.action'),
          onPress: () => router.push('/settings/gps-tips'),
        }}
      />
    );
  }
  if (guidance?.offRoute) {
    return (
      <Banner
        tone="danger"
        isLarge
        title={t('climb.alerts.offRoute.title')}
        message={t('climb.alerts.offRoute.body', {
          distance: formatDistance(guidance.offRoute.distanceM),
        })}
      />
    );
  }
  if (hasWriteFailed) {
    return (
      <Banner
        tone="error"
        title={t('climb.alerts.writeFailed.title')}
        message={t('climb.alerts.writeFailed.body')}
      />
    );
  }
  if (guidance?.overnightStay) {
    const name = formatRoutePointName(guidance.overnightStay.routePoint);
    return (
      <Banner
        icon={MoonIcon}
        title={t('climb.alerts.overnightStop.title', { name })}
        message={t('climb.alerts.overnightStop.body')}
      />
    );
  }
  if (pauseReason === 'vehicle') {
    return (
      <Banner
        tone="warning"
        icon={CarIcon}
        title={t('climb.status.leftByVehicle.title')}
        message={t('climb.status.leftByVehicle.message')}
        action={finishAction}
      />
    );
  }
  if (pauseReason) {
    return (
      <Banner
        tone="warning"
        icon={PauseIcon}
        title={t('climb.summary.paused')}
        message={t('climb.status.pausedMessage')}
      />
    );
  }
  if (guidance?.arrival?.offersFinish) {
    const name = formatRoutePointName(guidance.arrival.routePoint);
    return (
      <Banner
        icon={FlagCheckeredIcon}
        title={t('climb.alerts.arrived.title', { name })}
        message={t('climb.alerts.arrived.body')}
        action={finishAction}
      />
    );
  }
  if (guidance?.turnedBack) {
    const name = formatRoutePointName(getElement(guidance.route.routePoints, -1));
    return (
      <Banner
        icon={ArrowUUpLeftIcon}
        title={t('climb.status.turnedBack', { name })}
        action={{ label: t('climb.status.undo'), onPress: () => runCommand('undoTurnBack') }}
      />
    );
  }
  if (guidance?.canTurnBack && (guidance.daylight?.turnBackAt ?? Infinity) <= now) {
    return (
      <Banner
        tone="warning"
        icon={SunHorizonIcon}
        title={t('climb.status.turnBackDue')}
        action={{ label: t('climb.details.turnBack'), onPress: () => runCommand('turnBack') }}
      />
    );
  }
  return null;
}
