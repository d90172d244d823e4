import type { Instant } from '../../../src/domain/time/instant';
import type { Runtime } from '../../../src/lib/runtime/createRuntime';
import { tapNotification } from '../services/previewNotifications';
import { setAirplaneMode } from './airplaneMode';
import type { Movement } from './createMovement';
import { signInWithoutCode, type DemoAccount } from './demoSession';
import { phoneStore, type PhoneState } from './phoneStore';
import { simulatedClock, synchronizeClock } from './simulatedClock';

export type Simulator = ReturnType<typeof createSimulator>;

/** The operations of the control panel and of the browser tests. Parameters are plain JSON. */
export function createSimulator(runtime: Runtime, movement: Movement) {
  /** Resolves once the server's clock has caught up, unless airplane mode is on. */
  function withClockSync<Parameters extends unknown[]>(
    operation: (...parameters: Parameters) => Promise<void>,
  ) {
    return async (...parameters: Parameters) => {
      await operation(...parameters);
      await synchronizeClock();
    };
  }

  /** A user changes these in the system settings, so the app then returns to the foreground. */
  async function setPhoneState(changes: Partial<PhoneState>): Promise<void> {
    phoneStore.setState(changes);
    document.dispatchEvent(new Event('visibilitychange'));
  }

  return {
    getTime: async (): Promise<Instant> => simulatedClock.now(),
    getPhoneState: async () => phoneStore.getState(),
    setPhoneState,
    setAirplaneMode,

    /** Emits the fixes as one batch, 10 s apart, and advances time to the last. */
    emitFixes: withClockSync(movement.emitFixes),
    /** Follows the route for `minutes` of simulated time, with a fix every 10 s. */
    walk: withClockSync(movement.walk),
    walkToPoint: withClockSync(movement.walkToPoint),
    standStill: withClockSync(movement.standStill),
    /** Advances time with no fixes. */
    advanceTimeTo: withClockSync(movement.advanceTimeTo),
    advanceTime: withClockSync((durationMs: number) =>
      movement.advanceTimeTo(simulatedClock.now() + durationMs),
    ),

    // These choose where the following walk goes.
    leaveRoute: movement.leaveRoute,
    returnToRoute: movement.returnToRoute,
    turnRound: movement.turnRound,
    driveAway: movement.driveAway,
    setPaceFactor: movement.setPaceFactor,

    signIn: (account: DemoAccount = {}) => signInWithoutCode(runtime, account),
    tapNotification: async (href: string) => tapNotification(href),
  };
}
