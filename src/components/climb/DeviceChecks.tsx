import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { BatteryHighIcon } from 'phosphor-react-native/src/icons/BatteryHigh';
import { BatteryLowIcon } from 'phosphor-react-native/src/icons/BatteryLow';
import { BatteryWarningIcon } from 'phosphor-react-native/src/icons/BatteryWarning';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { useTranslation } from 'react-i18next';

import { useDeviceStatus } from '../../hooks/climb/useDeviceStatus';
import { useOpenSystemSettings } from '../../hooks/climb/useOpenSystemSettings';
import { useRuntime } from '../../hooks/useRuntime';
import { showErrorToast } from '../../lib/toast/showToast';
import type { PermissionStatus } from '../../services/permission';
import { CheckRow } from './CheckRow';

const MIN_BATTERY_PERCENT = 50;

function NotificationCheck(props: { permission: PermissionStatus; onChange(): void }) {
  const { t } = useTranslation();
  const { notifications, systemSettings } = useRuntime().services;
  const request = useMutation({
    async mutationFn() {
      if (props.permission === 'blocked') await systemSettings.open('app');
      else await notifications.requestPermission();
    },
    onSuccess: props.onChange,
    onError: showErrorToast,
  });

  if (props.permission === 'granted') {
    return <CheckRow icon={BellIcon} title={t('climb.checks.notifications.allowed')} />;
  }
  return (
    <CheckRow
      icon={BellIcon}
      title={t('climb.checks.notifications.denied')}
      subtitle={t('climb.checks.notifications.deniedDetail')}
      fix={{ label: t('climb.checks.allow'), onPress: request.mutate }}
    />
  );
}

function BatteryLevelCheck({ levelPercent }: { levelPercent: number }) {
  const { t } = useTranslation();
  const router = useRouter();
  const title = t('climb.checks.battery.level', { percent: Math.round(levelPercent) });

  if (levelPercent >= MIN_BATTERY_PERCENT) return <CheckRow icon={BatteryHighIcon} title={title} />;
  return (
    <CheckRow
      icon={BatteryLowIcon}
      title={title}
      subtitle={t('climb.checks.battery.lowDetail')}
      fix={{
        label: t('climb.checks.battery.tips'),
        onPress: () => router.push('/settings/gps-tips'),
      }}
    />
  );
}

export function DeviceChecks() {
  const { t } = useTranslation();
  const openSystemSettings = useOpenSystemSettings();
  const { data: status, isError, refetch } = useDeviceStatus();

  if (!status) {
    return isError ? (
      <CheckRow
        icon={BatteryWarningIcon}
        title={t('climb.checks.failed')}
        fix={{ label: t('common.retry'), onPress: refetch }}
      />
    ) : null;
  }
  return (
    <>
      <NotificationCheck permission={status.notificationPermission} onChange={() => refetch()} />
      {status.levelPercent !== null && <BatteryLevelCheck levelPercent={status.levelPercent} />}
      {status.isPowerSavingOn && (
        <CheckRow
          icon={BatteryWarningIcon}
          title={t('climb.checks.battery.powerSaving')}
          subtitle={t('climb.checks.battery.interruptDetail')}
          fix={{ onPress: () => openSystemSettings('powerSaving') }}
        />
      )}
      {status.isOptimizationOn && (
        <CheckRow
          icon={BatteryWarningIcon}
          title={t('climb.checks.battery.optimization')}
          subtitle={t('climb.checks.battery.interruptDetail')}
          fix={{ onPress: () => openSystemSettings('batteryOptimization') }}
        />
      )}
    </>
  );
}
