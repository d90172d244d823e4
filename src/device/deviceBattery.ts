import { getPowerStateAsync, isBatteryOptimizationEnabledAsync } from 'expo-battery';

import type { Battery } from '../services/battery';

export const deviceBattery: Battery = {
  async getStatus() {
    const [{ batteryLevel, lowPowerMode }, isOptimizationOn] = await Promise.all([
      getPowerStateAsync(),
      isBatteryOptimizationEnabledAsync(),
    ]);
    return {
      levelPercent: batteryLevel < 0 ? null : Math.round(batteryLevel * 100),
      isPowerSavingOn: lowPowerMode,
      isOptimizationOn,
    };
  },
};
