import type { Fix } from '../../../src/domain/navigation/fix';
import type { LocationService } from '../../../src/services/location';
import { phoneStore } from '../simulator/phoneStore';
import { simulatedClock } from '../simulator/simulatedClock';
import { requestPreviewPermission } from './previewPermissions';

export const DEFAULT_ACCURACY_M = 8;

const positionListeners = new Set<(fix: Fix) => void>();
let loggingHandler: ((fixes: Fix[]) => Promise<void>) | null = null;

function canReceiveFixes(): boolean {
  const { locationPermission, isLocationEnabled, hasGpsSignal } = phoneStore.getState();
  return locationPermission === 'granted' && isLocationEnabled && hasGpsSignal;
}

export function getCurrentFix(): Fix {
  const { position } = phoneStore.getState();
  return { ...position, at: simulatedClock.now(), accuracyM: DEFAULT_ACCURACY_M };
}

/** Moves the phone to the last of `fixes`, and resolves when the app has handled them. */
export async function deliverFixes(fixes: Fix[]): Promise<void> {
  const lastFix = fixes.at(-1);
  if (!lastFix) return;
  const { lat, lon, altitudeM } = lastFix;
  phoneStore.setState({ position: { lat, lon, altitudeM } });
  if (!canReceiveFixes()) return;

  positionListeners.forEach((listener) => listener(lastFix));
  if (phoneStore.getState().isLogging) await loggingHandler?.(fixes);
}

export const previewLocation: LocationService = {
  getPermission: async () => phoneStore.getState().locationPermission,
  requestPermission: () => requestPreviewPermission('locationPermission'),
  isEnabled: async () => phoneStore.getState().isLocationEnabled,

  watchPosition(listener) {
    positionListeners.add(listener);
    queueMicrotask(() => {
      if (positionListeners.has(listener) && canReceiveFixes()) listener(getCurrentFix());
    });
    return () => void positionListeners.delete(listener);
  },

  watchHeading(listener) {
    queueMicrotask(() => listener(phoneStore.getState().headingDeg));
    return phoneStore.subscribe(({ headingDeg }, previous) => {
      if (headingDeg !== previous.headingDeg) listener(headingDeg);
    });
  },

  setLoggingHandler(handler) {
    loggingHandler = handler;
  },

  async startLogging() {
    const { locationPermission } = phoneStore.getState();
    if (locationPermission !== 'granted') {
      throw new Error(`Cannot start logging: the location permission is ${locationPermission}`);
    }
    phoneStore.setState({ isLogging: true });
  },

  async stopLogging() {
    phoneStore.setState({ isLogging: false });
  },
};
