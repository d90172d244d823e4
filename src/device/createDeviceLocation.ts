import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import { colors } from '../constants/theme';
import { MAX_FIX_ACCURACY_M, MIN_FIX_INTERVAL_MS } from '../domain/navigation/advanceNavigation';
import type { Fix } from '../domain/navigation/fix';
import { SECOND_MS } from '../domain/time/instant';
import type { LocationService, LoggingNotificationText } from '../services/location';
import type { PermissionStatus } from '../services/permission';
import type { Unsubscribe } from '../services/subscription';
import { toPermissionStatus } from './toPermissionStatus';

export const LOGGING_TASK_NAME = 'shirube-climb-logging';

const LOGGING_INTERVAL_MS = 10 * SECOND_MS;
const UNKNOWN_ACCURACY_M = 9999;
/** The `trueHeading` until the first fix gives the declination. */
const UNKNOWN_HEADING_DEG = -1;

// Without `distanceInterval: 0`, a resting climber gets no fixes.
const LOGGING_OPTIONS = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: LOGGING_INTERVAL_MS,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};
const DISPLAY_OPTIONS = { ...LOGGING_OPTIONS, timeInterval: 2 * SECOND_MS };

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  const { latitude, longitude, accuracy, altitude, altitudeAccuracy } = coords;
  // For a missing value, iOS reports a negative accuracy and Android reports 0.
  const hasAltitude = altitudeAccuracy === null ? altitude !== 0 : altitudeAccuracy > 0;
  return {
    lat: latitude,
    lon: longitude,
    at: Math.round(timestamp),
    accuracyM: accuracy !== null && accuracy > 0 ? accuracy : UNKNOWN_ACCURACY_M,
    altitudeM: hasAltitude ? altitude : null,
  };
}

/** An approximate location is off by kilometres, so every fix of it would be rejected. */
function toLocationPermission(response: Location.LocationPermissionResponse): PermissionStatus {
  if (response.granted && response.ios?.accuracy === 'reduced') return 'blocked';
  if (response.granted && response.android?.accuracy === 'coarse') return 'blocked';
  return toPermissionStatus(response);
}

/** Also removes a subscription that starts only after the caller has unsubscribed. */
function toUnsubscribe(
  name: string,
  starting: Promise<Location.LocationSubscription>,
): Unsubscribe {
  const subscription = starting.catch((error: unknown) => {
    console.warn(`Watching the ${name} failed`, error);
    return null;
  });
  return () => void subscription.then((started) => started?.remove());
}

/** Call it while the entry module loads: an event for an undefined task unregisters that task. */
export function createDeviceLocation(): LocationService {
  const limitConcurrency = pLimit(1);
  let loggingHandler: ((fixes: Fix[]) => Promise<void>) | null = null;
  let stopLoggingWatch: Unsubscribe | null = null;
  let lastDeliveredAt = 0;
  let lastAccurateAt = 0;

  /** Passes on one fix about every 10 s. iOS ignores `timeInterval` and reports every second. */
  async function deliverLocations(locations: Location.LocationObject[]): Promise<void> {
    if (!loggingHandler) throw new Error('A fix arrived before setLoggingHandler was called');
    const sampledFixes: Fix[] = [];
    for (const fix of locations.map(toFix).sort((left, right) => left.at - right.at)) {
      // Navigation rejects an inaccurate fix, so one must not hold back the next accurate fix.
      const isAccurate = fix.accuracyM <= MAX_FIX_ACCURACY_M;
      const previousAt = isAccurate ? lastAccurateAt : lastDeliveredAt;
      // The absolute difference keeps one fix with a wrong future time from blocking the rest.
      if (Math.abs(fix.at - previousAt) < MIN_FIX_INTERVAL_MS) continue;
      lastDeliveredAt = fix.at;
      if (isAccurate) lastAccurateAt = fix.at;
      sampledFixes.push(fix);
    }
    if (sampledFixes.length > 0) await loggingHandler(sampledFixes);
  }

  defineTask<{ locations: Location.LocationObject[] }>(LOGGING_TASK_NAME, async (event) => {
    if (event.error) console.warn('The location task reported an error', event.error);
    else await deliverLocations(event.data.locations);
  });

  /**
   * Android can stop handing the task's fixes to JavaScript (expo/expo#50060), so a watch supplies
   * them too. Both report height above the ellipsoid there. An iOS watch reports height above sea
   * level, which must not be mixed with the task's.
   */
  function startAndroidLoggingWatch(): void {
    if (Platform.OS !== 'android') return;
    stopLoggingWatch ??= toUnsubscribe(
      'logged position',
      Location.watchPositionAsync(LOGGING_OPTIONS, (location) => {
        deliverLocations([location]).catch((error: unknown) =>
          console.error('Logging a fix failed', error),
        );
      }),
    );
  }

  async function startLogging({ title, body }: LoggingNotificationText): Promise<void> {
    // Without a location provider, Android reports success, and drops the updates that it had.
    if (!(await Location.hasServicesEnabledAsync())) {
      throw new Error('Logging cannot start while location services are disabled');
    }
    // Registering a running task again restarts its updates and its foreground service.
    await Location.startLocationUpdatesAsync(LOGGING_TASK_NAME, {
      ...LOGGING_OPTIONS,
      activityType: Location.ActivityType.Fitness,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        notificationColor: colors.primary,
        killServiceOnDestroy: false,
      },
    });
    startAndroidLoggingWatch();
  }

  async function stopLogging(): Promise<void> {
    stopLoggingWatch?.();
    stopLoggingWatch = null;
    if (await Location.hasStartedLocationUpdatesAsync(LOGGING_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOGGING_TASK_NAME);
    }
  }

  return {
    getPermission: async () => toLocationPermission(await Location.getForegroundPermissionsAsync()),
    requestPermission: async () =>
      toLocationPermission(await Location.requestForegroundPermissionsAsync()),
    isEnabled: () => Location.hasServicesEnabledAsync(),

    watchPosition: (listener) =>
      toUnsubscribe(
        'position',
        Location.watchPositionAsync(DISPLAY_OPTIONS, (location) => listener(toFix(location))),
      ),

    watchHeading: (listener) =>
      toUnsubscribe(
        'heading',
        // Japan's declination is negative, so Android reports a heading just west of north below 0.
        Location.watchHeadingAsync(({ trueHeading }) => {
          if (trueHeading !== UNKNOWN_HEADING_DEG) listener((trueHeading + 360) % 360);
        }),
      ),

    setLoggingHandler(handler) {
      loggingHandler = handler;
    },
    startLogging: (notificationText) => limitConcurrency(() => startLogging(notificationText)),
    stopLogging: () => limitConcurrency(stopLogging),
  };
}
