import { createFakeApi } from './createFakeApi';
import { createFakeBackgroundTask } from './createFakeBackgroundTask';
import { createFakeFiles } from './createFakeFiles';
import { createFakeLocation } from './createFakeLocation';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakeSqlite } from './createFakeSqlite';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeMapView } from './FakeMapView';

export const TEST_START_TIME = Date.parse('2027-10-09T05:30:00+09:00');

function createFakeClock() {
  let currentTime = TEST_START_TIME;
  return {
    now: () => currentTime,
    set: (instant) => (currentTime = instant),
    advance: (durationMs) => (currentTime += durationMs),
  };
}

function createFakeConnectivity() {
  const listeners = new Set();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    watch(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(newValue) {
      isOnline = newValue;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

function createFakeTokenStore() {
  let storedToken = null;
  return {
    read: jest.fn(async () => storedToken),
    write: async (sessionToken) => void (storedToken = sessionToken),
    clear: async () => void (storedToken = null),
  };
}

export async function createFakeServices(overrides = {}) {
  const connectivity = createFakeConnectivity();
  const sqlite = await createFakeSqlite();
  const batteryStatus = { levelPercent: 90, isPowerSavingOn: false, isOptimizationOn: false };

  return {
    api: createFakeApi(connectivity),
    appleSignIn: { isAvailable: jest.fn(async () => false), requestCredential: jest.fn() },
    backgroundTask: createFakeBackgroundTask(),
    battery: { getStatus: jest.fn(async () => batteryStatus) },
    billing: null,
    clock: createFakeClock(),
    connectivity,
    DateTimePicker: FakeDateTimePicker,
    documentPicker: { pickDocument: jest.fn(async () => null) },
    files: createFakeFiles(connectivity),
    location: createFakeLocation(),
    MapView: FakeMapView,
    mediaPicker: {
      pickMedia: jest.fn(async () => ({ status: 'cancelled' })),
      takeInterruptedMedia: jest.fn(async () => []),
    },
    notifications: createFakeNotifications(),
    openDatabase: sqlite.openDatabase,
    printer: { printHtml: jest.fn(async () => {}) },
    sqlite,
    systemSettings: { open: jest.fn(async () => {}) },
    tokenStore: createFakeTokenStore(),
    wearable: null,
    ...overrides,
  };
}
