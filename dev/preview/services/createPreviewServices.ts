import { openDeviceDatabase } from '../../../src/device/openDeviceDatabase';
import type { Services } from '../../../src/services/services';
import { createFakeBilling } from '../../fakes/createFakeBilling';
import { createPreviewMapView } from '../map/PreviewMapView';
import { phoneStore } from '../simulator/phoneStore';
import { simulatedClock } from '../simulator/simulatedClock';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { previewFiles } from './previewFiles';
import { previewLocation } from './previewLocation';
import { createPreviewApi, previewConnectivity } from './previewNetwork';
import { previewNotifications } from './previewNotifications';
import { previewDocumentPicker, previewMediaPicker } from './previewPickers';
import {
  previewAppleSignIn,
  previewBackgroundTask,
  previewBattery,
  previewPrinter,
  previewSystemSettings,
  previewTokenStore,
} from './previewSystem';
import { previewWearable } from './previewWearable';

export function createPreviewServices(): Services {
  return {
    api: createPreviewApi(),
    appleSignIn: previewAppleSignIn,
    backgroundTask: previewBackgroundTask,
    battery: previewBattery,
    billing: createFakeBilling(simulatedClock, () => phoneStore.getState().purchaseOutcome),
    clock: simulatedClock,
    connectivity: previewConnectivity,
    DateTimePicker: PreviewDateTimePicker,
    documentPicker: previewDocumentPicker,
    files: previewFiles,
    location: previewLocation,
    MapView: createPreviewMapView(previewFiles),
    mediaPicker: previewMediaPicker,
    notifications: previewNotifications,
    openDatabase: openDeviceDatabase,
    printer: previewPrinter,
    systemSettings: previewSystemSettings,
    tokenStore: previewTokenStore,
    wearable: previewWearable,
  };
}
