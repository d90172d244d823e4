import type { ClimbSnapshot } from '../../domain/climb/climbEvent';
import type { Wearable } from '../../services/wearable';
import type { ClimbRecorder } from '../climb/createClimbRecorder';
import type { Core } from '../runtime/core';
import { createCoalescedTask } from '../runtime/createCoalescedTask';
import { runInBackground } from '../runtime/runInBackground';
import type { MapAreas } from '../tiles/createMapAreas';
import { createMapSender } from './createMapSender';
import { createStatusSender } from './createStatusSender';

type WatchLinkDependencies = Core & { climb: ClimbRecorder; mapAreas: MapAreas };

/** Returns a function that resolves once the watch has been sent the latest state of the climb. */
function mirrorClimb(dependencies: WatchLinkDependencies, wearable: Wearable) {
  const { climb: recorder, mapAreas } = dependencies;
  let snapshot: ClimbSnapshot | null = null;

  // The status has a queue of its own, so that an off-route alert never waits behind tiles.
  const tasks = [
    createStatusSender(dependencies, wearable),
    createMapSender(mapAreas, wearable),
  ].map((send) =>
    createCoalescedTask(async () => {
      const hasWatchApp = (await wearable.getConnection()) !== 'none';
      recorder.setHasWatchApp(hasWatchApp);
      if (hasWatchApp && snapshot) await send(snapshot);
    }),
  );

  let latestSync = Promise.resolve();
  // The store changes even when a write to SQLite fails, which commits do not.
  recorder.store.subscribe(({ climb, lastFix }, { climb: previousClimb }) => {
    if (climb === previousClimb) return;
    if (climb) snapshot = { climb, lastFix };
    else if (previousClimb) snapshot = { climb: { ...previousClimb, state: 'finished' }, lastFix };

    const runs = tasks.map((runTask) => runTask());
    runs.forEach((run) => runInBackground('Updating the watch', run));
    latestSync = Promise.allSettled(runs).then(() => undefined);
  });
  return () => latestSync;
}

/** Mirrors the open climb to a Wear OS watch. The phone does all the navigation. */
export function createWatchLink(dependencies: WatchLinkDependencies) {
  const { wearable } = dependencies.services;
  const waitUntilSent = wearable ? mirrorClimb(dependencies, wearable) : () => Promise.resolve();
  // Keeps the background task alive for the sends. Later fixes do not wait for them.
  dependencies.climb.addObserver({ onCommit: waitUntilSent });
  return { waitUntilSent };
}
