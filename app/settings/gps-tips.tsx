import { AirplaneTiltIcon } from 'phosphor-react-native/src/icons/AirplaneTilt';
import { BatteryChargingIcon } from 'phosphor-react-native/src/icons/BatteryCharging';
import { BatteryWarningIcon } from 'phosphor-react-native/src/icons/BatteryWarning';
import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { GpsFixIcon } from 'phosphor-react-native/src/icons/GpsFix';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { GpsTip } from '../../src/components/climb/GpsTip';
import { AppText } from '../../src/components/common/AppText';
import { Screen } from '../../src/components/common/Screen';
import { useDeviceStatus } from '../../src/hooks/climb/useDeviceStatus';
import { useLocationAccess } from '../../src/hooks/map/useLocationAccess';

export default function GpsTipsScreen() {
  const { t } = useTranslation();
  const { permission, isEnabled } = useLocationAccess();
  const { data: device } = useDeviceStatus();

  return (
    <Screen title={t('climb.gpsTips.title')}>
      <AppText tone="secondary">{t('climb.gpsTips.introduction')}</AppText>
      <GpsTip icon={GpsFixIcon} topic="location" needsAttention={!isEnabled} />
      <GpsTip icon={NavigationArrowIcon} topic="app" needsAttention={permission !== 'granted'} />
      <GpsTip
        icon={BatteryWarningIcon}
        topic="powerSaving"
        needsAttention={device?.isPowerSavingOn}
      />
      {Platform.OS !== 'ios' && (
        <GpsTip
          icon={BatteryChargingIcon}
          topic="batteryOptimization"
          needsAttention={device?.isOptimizationOn}
        />
      )}
      <GpsTip icon={DeviceMobileIcon} topic="keepOpen" />
      <GpsTip icon={CloudSunIcon} topic="sky" />
      <GpsTip icon={AirplaneTiltIcon} topic="saveBattery" />
    </Screen>
  );
}
