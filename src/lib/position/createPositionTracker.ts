import { createStore } from 'zustand/vanilla';

import type { Fix } from '../../domain/navigation/fix';
import type { PermissionStatus } from '../../services/permission';
import type { Unsubscribe } from '../../services/subscription';
import type { Core } from '../runtime/core';
import { runInBackground } from '../runtime/runInBackground';
import { watchForeground } from '../runtime/watchForeground';

/** A compass reports many times a second, and each new value redraws a marker. */
const HEADING_STEP_DEG = 5;

export interface LocationAccess {
  permission: PermissionStatus;
  /** False when location is switched off for the whole device. */
  isEnabled: boolean;
}

export interface PositionState extends LocationAccess {
  /** The latest foreground fix. It is kept after the last watcher leaves, so check its age. */
  fix: Fix | null;
  headingDeg: number | null;
}

export type PositionTracker = ReturnType<typeof createPositionTracker>;

/** The position for display. The GPS and the compass run only while a screen watches them. */
export function createPositionTracker({ services: { location, systemSettings } }: Core) {
  const store = createStore<PositionState>(() => ({
    permission: 'undetermined',
    isEnabled: true,
    fix: null,
    headingDeg: null,
  }));
  let watcherCount = 0;
  let subscriptions: Unsubscribe[] = [];

  function updateHeading(exactHeadingDeg: number): void {
    const headingDeg = (Math.round(exactHeadingDeg / HEADING_STEP_DEG) * HEADING_STEP_DEG) % 360;
    if (headingDeg !== store.getState().headingDeg) store.setState({ headingDeg });
  }

  function updateSubscriptions(): void {
    const { permission, isEnabled } = store.getState();
    const shouldWatch = watcherCount > 0 && permission === 'granted' && isEnabled;
    if (shouldWatch && subscriptions.length === 0) {
      subscriptions = [
        location.watchPosition((fix) => store.setState({ fix })),
        location.watchHeading(updateHeading),
      ];
    } else if (!shouldWatch && subscriptions.length > 0) {
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      store.setState({ headingDeg: null });
    }
  }

  async function refreshPermission(): Promise<PermissionStatus> {
    const [permission, isEnabled] = await Promise.all([
      location.getPermission(),
      location.isEnabled(),
    ]);
    store.setState({ permission, isEnabled });
    if (permission !== 'granted') store.setState({ fix: null });
    updateSubscriptions();
    return permission;
  }

  async function requestPermission(): Promise<PermissionStatus> {
    await location.requestPermission();
    return refreshPermission();
  }

  /** Shows the permission prompt or, when a prompt cannot help, the system screen that can. */
  async function requestAccess(): Promise<void> {
    const permission = await refreshPermission();
    if (permission === 'blocked') await systemSettings.open('app');
    else if (permission !== 'granted') await requestPermission();
    else if (!store.getState().isEnabled) await systemSettings.open('location');
  }

  function refreshInBackground(): void {
    runInBackground('Reading the location permission', refreshPermission());
  }

  /** Keeps `fix` and `headingDeg` current until the returned function is called. */
  function watch(): Unsubscribe {
    watcherCount += 1;
    updateSubscriptions();
    refreshInBackground();
    return () => {
      watcherCount -= 1;
      updateSubscriptions();
    };
  }

  async function start(): Promise<void> {
    watchForeground(refreshInBackground);
    await refreshPermission();
  }

  return { store, start, refreshPermission, requestPermission, requestAccess, watch };
}
