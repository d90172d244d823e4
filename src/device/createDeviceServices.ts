import { Platform } from 'react-native';

import { createHttpApi } from '../api/createHttpApi';
import type { Services } from '../services/services';
import { createDeviceBackgroundTask } from './createDeviceBackgroundTask';
import { createDeviceConnectivity } from './createDeviceConnectivity';
import { createDeviceLocation } from './createDeviceLocation';
import { createDeviceNotifications } from './createDeviceNotifications';
import { createDeviceWearable } from './createDeviceWearable';
import { AndroidDateTimePicker } from './dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from './dateTimePicker/IosDateTimePicker';
import { deviceAppleSignIn } from './deviceAppleSignIn';
import { deviceBattery } from './deviceBattery';
import { deviceDocumentPicker } from './deviceDocumentPicker';
import { deviceFiles } from './deviceFiles';
import { deviceMediaPicker } from './deviceMediaPicker';
import { devicePrinter } from './devicePrinter';
import { deviceSystemSettings } from './deviceSystemSettings';
import { deviceTokenStore } from './deviceTokenStore';
import { DeviceMapView } from './map/DeviceMapView';
import { openDeviceDatabase } from './openDeviceDatabase';

function getApiUrl(): string {
  // The bundler replaces this expression with the variable's value.
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  return apiUrl.replace(/\/+$/, '');
}

/** Call it synchronously from the entry module, because it defines the background tasks. */
export function createDeviceServices(): Services {
  const apiUrl = getApiUrl();
  return {
    api: createHttpApi(apiUrl),
    appleSignIn: deviceAppleSignIn,
    backgroundTask: createDeviceBackgroundTask(),
    battery: deviceBattery,
    billing: null,
    clock: { now: () => Date.now() },
    connectivity: createDeviceConnectivity(`${apiUrl}/health`),
    DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    documentPicker: deviceDocumentPicker,
    files: deviceFiles,
    location: createDeviceLocation(),
    MapView: DeviceMapView,
    mediaPicker: deviceMediaPicker,
    notifications: createDeviceNotifications(),
    openDatabase: openDeviceDatabase,
    printer: devicePrinter,
    systemSettings: deviceSystemSettings,
    tokenStore: deviceTokenStore,
    wearable: createDeviceWearable(),
  };
}
