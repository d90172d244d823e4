import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { Coordinate } from '../../../src/domain/geo/coordinate';
import type { Instant } from '../../../src/domain/time/instant';
import type { BatteryStatus } from '../../../src/services/battery';
import type { PurchaseResult } from '../../../src/services/billing';
import type { LocalNotification } from '../../../src/services/notifications';
import type { PermissionStatus } from '../../../src/services/permission';
import { INITIAL_WALKER, type Walker } from './walker';

export interface TimedNotification extends LocalNotification {
  at: Instant;
}

export interface SimulatedPosition extends Coordinate {
  altitudeM: number | null;
}

/** The state of the simulated phone. It survives a reload. */
export interface PhoneState {
  /** Replaces EXPO_PUBLIC_API_URL, so one exported preview can be used with several servers. */
  apiUrl: string | null;
  shouldSeedDemoPlans: boolean;
  hasControlPanel: boolean;
  clockOffsetMs: number;
  isAirplaneModeOn: boolean;
  locationPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  isLocationEnabled: boolean;
  /** While false, fixes arrive only when the simulator is told to emit them. */
  isGpsPeriodic: boolean;
  hasGpsSignal: boolean;
  isLogging: boolean;
  position: SimulatedPosition;
  headingDeg: number;
  walker: Walker;
  isWalking: boolean;
  /** Simulated seconds for each real second, while walking. */
  timeScale: number;
  freeSpaceBytes: number;
  battery: BatteryStatus;
  purchaseOutcome: PurchaseResult['status'];
  sessionToken: string | null;
  /** Oldest first. */
  shownNotifications: TimedNotification[];
  scheduledNotifications: TimedNotification[];
  /** The system screens that the app has opened, such as `settings:location`. Oldest first. */
  openedSystemScreens: string[];
}

export const DEFAULT_FREE_SPACE_BYTES = 32e9;

const KAMIKOCHI: SimulatedPosition = { lat: 36.2489, lon: 137.6378, altitudeM: 1505 };

const INITIAL_STATE: PhoneState = {
  apiUrl: null,
  shouldSeedDemoPlans: true,
  hasControlPanel: true,
  clockOffsetMs: 0,
  isAirplaneModeOn: false,
  locationPermission: 'granted',
  notificationPermission: 'granted',
  cameraPermission: 'granted',
  isLocationEnabled: true,
  isGpsPeriodic: true,
  hasGpsSignal: true,
  isLogging: false,
  position: KAMIKOCHI,
  headingDeg: 40,
  walker: INITIAL_WALKER,
  isWalking: false,
  timeScale: 60,
  freeSpaceBytes: DEFAULT_FREE_SPACE_BYTES,
  battery: { levelPercent: 86, isPowerSavingOn: false, isOptimizationOn: false },
  purchaseOutcome: 'purchased',
  sessionToken: null,
  shownNotifications: [],
  scheduledNotifications: [],
  openedSystemScreens: [],
};

export const phoneStore = createStore<PhoneState>()(
  persist(() => INITIAL_STATE, { name: 'preview.phone' }),
);

/** Keeps the server's address, which stands for the build and not for the phone's data. */
export function resetPhoneState(): void {
  phoneStore.setState(({ apiUrl }) => ({ ...INITIAL_STATE, apiUrl }));
}
