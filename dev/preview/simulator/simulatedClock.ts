import { z } from 'zod';

import type { Instant } from '../../../src/domain/time/instant';
import { createCoalescedTask } from '../../../src/lib/runtime/createCoalescedTask';
import type { Clock } from '../../../src/services/clock';
import { requestDevRoute } from './devServer';
import { phoneStore } from './phoneStore';

const clockSchema = z.object({ offsetMs: z.number() });

let serverOffsetMs: number | null = null;

export const simulatedClock: Clock = {
  now: () => Date.now() + phoneStore.getState().clockOffsetMs,
};

/** Does nothing when `instant` has passed: simulated time only moves forward. */
export function advanceClockTo(instant: Instant): void {
  raiseOffset(Math.round(instant - Date.now()));
}

function raiseOffset(offsetMs: number): void {
  if (offsetMs > phoneStore.getState().clockOffsetMs) {
    phoneStore.setState({ clockOffsetMs: offsetMs });
  }
}

/** Sets the preview's clock and the server's to the later of the two, when they can differ. */
export const synchronizeClock = createCoalescedTask(async () => {
  const { clockOffsetMs, isAirplaneModeOn } = phoneStore.getState();
  if (isAirplaneModeOn || clockOffsetMs === serverOffsetMs) return;
  try {
    const clock = await requestDevRoute('PUT', '/dev/clock', clockSchema, {
      offsetMs: clockOffsetMs,
    });
    serverOffsetMs = clock.offsetMs;
    raiseOffset(clock.offsetMs);
  } catch (error) {
    // The app has to work while the server is down, so the next call tries again.
    console.warn('Synchronizing the simulated clock failed', error);
  }
});
