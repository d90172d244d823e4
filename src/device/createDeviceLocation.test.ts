import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { createDeviceLocation, LOGGING_TASK_NAME } from './createDeviceLocation';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  ActivityType: { Fitness: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const START_AT = 1_800_000_000_000;
const NOTIFICATION_TEXT = { title: 'Recording', body: 'Yakedake' };

function buildLocation(seconds, coords = {}) {
  return {
    timestamp: START_AT + seconds * 1000,
    coords: {
      latitude: 36.25,
      longitude: 137.64,
      accuracy: 6,
      altitude: 1540,
      altitudeAccuracy: 9,
      ...coords,
    },
  };
}

function setUpLocation(operatingSystem = 'ios') {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  const removeWatch = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove: removeWatch });
  const location = createDeviceLocation();
  const handler = jest.fn();
  location.setLoggingHandler(handler);
  const runTask = (locations) => defineTask.mock.lastCall[1]({ data: { locations }, error: null });
  const getLoggedFixes = () => handler.mock.calls.flatMap(([fixes]) => fixes);
  const getLoggedSeconds = () => getLoggedFixes().map(({ at }) => (at - START_AT) / 1000);
  return { location, handler, removeWatch, runTask, getLoggedFixes, getLoggedSeconds };
}

const flushPromises = () => new Promise(setImmediate);

beforeEach(() => jest.clearAllMocks());

it('defines the background task synchronously', () => {
  createDeviceLocation();

  expect(defineTask).toHaveBeenCalledWith(LOGGING_TASK_NAME, expect.any(Function));
});

it('keeps the task running until the handler has finished', async () => {
  const { handler, runTask } = setUpLocation();
  let finishHandler;
  handler.mockReturnValue(new Promise((resolve) => (finishHandler = resolve)));
  const onTaskFinished = jest.fn();

  const task = runTask([buildLocation(0)]).then(onTaskFinished);
  await flushPromises();

  expect(onTaskFinished).not.toHaveBeenCalled();
  finishHandler();
  await task;
});

it('samples a fix every second down to one every 10 s', async () => {
  const { runTask, getLoggedSeconds } = setUpLocation();

  for (let seconds = 0; seconds <= 30; seconds += 1) await runTask([buildLocation(seconds)]);

  expect(getLoggedSeconds()).toEqual([0, 10, 20, 30]);
});

it('keeps fixes that arrive slightly under 10 s apart, and sorts a batch', async () => {
  const { runTask, getLoggedSeconds } = setUpLocation('android');

  await runTask([buildLocation(19), buildLocation(0), buildLocation(9.5)]);

  expect(getLoggedSeconds()).toEqual([0, 9.5, 19]);
});

it('passes on an accurate fix that follows an inaccurate one', async () => {
  const { runTask, getLoggedSeconds } = setUpLocation();

  await runTask([0, 1].map((seconds) => buildLocation(seconds, { accuracy: 65 })));
  await runTask([buildLocation(2), buildLocation(3)]);

  expect(getLoggedSeconds()).toEqual([0, 2]);
});

it('goes on logging after a fix with a time in the future', async () => {
  const { runTask, getLoggedSeconds } = setUpLocation();

  await runTask([buildLocation(86_400)]);
  await runTask([buildLocation(10)]);

  expect(getLoggedSeconds()).toContain(10);
});

it.each([
  ['iOS', { altitude: 0, altitudeAccuracy: -1 }],
  ['Android', { altitude: 0, altitudeAccuracy: 0 }],
  ['Android 7', { altitude: 0, altitudeAccuracy: null }],
])('reports a missing altitude on %s as null', async (_, coords) => {
  const { runTask, getLoggedFixes } = setUpLocation();

  await runTask([buildLocation(0, coords)]);

  expect(getLoggedFixes()[0].altitudeM).toBeNull();
});

it.each([-1, 0, null])('does not pass an accuracy of %s off as a good fix', async (accuracy) => {
  const { runTask, getLoggedFixes } = setUpLocation();

  await runTask([buildLocation(0, { accuracy })]);

  expect(getLoggedFixes()[0].accuracyM).toBeGreaterThan(1000);
});

it('logs a resting climber, under a foreground service', async () => {
  const { location } = setUpLocation();

  await location.startLogging(NOTIFICATION_TEXT);

  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Recording', killServiceOnDestroy: false },
  });
});

it('logs no watched fix on iOS, whose altitude has another datum', async () => {
  const { location, handler } = setUpLocation('ios');
  await location.startLogging(NOTIFICATION_TEXT);
  location.watchPosition(jest.fn());

  Location.watchPositionAsync.mock.calls.forEach(([, listener]) => listener(buildLocation(0)));

  expect(handler).not.toHaveBeenCalled();
});

it('logs from one extra watch on Android, and each fix once', async () => {
  const { location, runTask, getLoggedSeconds } = setUpLocation('android');
  await location.startLogging(NOTIFICATION_TEXT);
  await location.startLogging(NOTIFICATION_TEXT);

  Location.watchPositionAsync.mock.lastCall[1](buildLocation(0));
  await runTask([buildLocation(0), buildLocation(10)]);

  expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1);
  expect(getLoggedSeconds()).toEqual([0, 10]);
});

it('stops the task and the watch even when the start has not finished', async () => {
  const { location, removeWatch } = setUpLocation('android');
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

  await Promise.all([location.startLogging(NOTIFICATION_TEXT), location.stopLogging()]);
  await flushPromises();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(LOGGING_TASK_NAME);
  expect(removeWatch).toHaveBeenCalled();
});

it('does not stop a task that is not registered', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await setUpLocation().location.stopLogging();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('keeps the registered task and fails while location services are disabled', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);

  const start = setUpLocation('android').location.startLogging(NOTIFICATION_TEXT);

  await expect(start).rejects.toThrow('location services are disabled');
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('reports a negative heading as one between 0 and 360', () => {
  Location.watchHeadingAsync.mockResolvedValue({ remove: jest.fn() });
  const listener = jest.fn();
  setUpLocation('android').location.watchHeading(listener);

  Location.watchHeadingAsync.mock.lastCall[0]({ trueHeading: -6 });

  expect(listener).toHaveBeenCalledWith(354);
});

it('reports no heading until true north is known', () => {
  Location.watchHeadingAsync.mockResolvedValue({ remove: jest.fn() });
  const listener = jest.fn();
  setUpLocation().location.watchHeading(listener);

  [-1, 90].forEach((trueHeading) => Location.watchHeadingAsync.mock.lastCall[0]({ trueHeading }));

  expect(listener.mock.calls).toEqual([[90]]);
});

it.each([
  [{ granted: true, ios: { accuracy: 'full' } }, 'granted'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'blocked'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'blocked'],
  [{ granted: false, status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'denied'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'blocked'],
])('reports the permission %j as %s', async (response, expectedStatus) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await setUpLocation().location.getPermission()).toBe(expectedStatus);
});
