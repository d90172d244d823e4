import { runInBackground } from '../../../src/lib/runtime/runInBackground';
import type { Movement } from './createMovement';
import { synchronizeClock } from './simulatedClock';

const TICK_INTERVAL_MS = 250;
const CLOCK_SYNC_INTERVAL_MS = 1000;
/** A throttled or busy tab slows the simulation down instead of making it jump. */
const MAX_TICK_DURATION_MS = 1000;

/** Drives periodic fixes, walking and scheduled notifications from real time. */
export function startTicker(movement: Movement): void {
  let previousTickAt = Date.now();

  function runTick(): void {
    const elapsedMs = Math.min(Date.now() - previousTickAt, MAX_TICK_DURATION_MS);
    previousTickAt = Date.now();
    runInBackground(
      'Advancing the simulation',
      movement.handleTick(elapsedMs).finally(() => setTimeout(runTick, TICK_INTERVAL_MS)),
    );
  }

  runTick();
  setInterval(() => void synchronizeClock(), CLOCK_SYNC_INTERVAL_MS);
}
