import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

import type { SystemSettings } from '../services/systemSettings';

const ANDROID_ACTIONS = {
  location: ActivityAction.LOCATION_SOURCE_SETTINGS,
  powerSaving: ActivityAction.BATTERY_SAVER_SETTINGS,
  // This list needs no permission, unlike the dialog that exempts one app.
  batteryOptimization: ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS,
};

export const deviceSystemSettings: SystemSettings = {
  async open(screen) {
    if (Platform.OS !== 'android' || screen === 'app') return Linking.openSettings();
    try {
      await startActivityAsync(ANDROID_ACTIONS[screen]);
    } catch (error) {
      // Some manufacturers remove these screens. The app's own page has battery and location too.
      console.warn(`Opening the ${screen} settings failed`, error);
      await Linking.openSettings();
    }
  },
};
