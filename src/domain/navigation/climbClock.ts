import type { Coordinate } from '../geo/coordinate';
import { getDistanceM } from '../geo/geometry';
import { MIN_OVERNIGHT_STOP_MS, STOP_RADIUS_M } from '../route/routeSchedule';
import type { Instant } from '../time/instant';
import type { Fix } from './fix';

export type PauseReason = 'user' | 'overnight' | 'vehicle';

export interface Pause {
  reason: PauseReason;
  startedAt: Instant;
  /** Where the climb paused; null until a fix has arrived. */
  position: Coordinate | null;
  /** Where the climber last was after moving faster than a walker, or else `position`. */
  walkOrigin: Coordinate | null;
}

/** The time since the climber was last more than STOP_RADIUS_M from `center`. */
interface Stop {
  center: Coordinate | null;
  startedAt: Instant;
  elapsedMs: number;
}

export interface ClimbClock {
  startedAt: Instant;
  /** The start of the climb, or the end of its latest stop of over 4 hours. */
  stageStartedAt: Instant;
  /** The total of ended pauses and of stops of over 4 hours. */
  pausedMs: number;
  pause: Pause | null;
  /** Kept because fixes measured before or during that pause can still be delivered. */
  previousPause: { startedAt: Instant; endedAt: Instant } | null;
  stop: Stop;
}

export function createClimbClock(startedAt: Instant): ClimbClock {
  return {
    startedAt,
    stageStartedAt: startedAt,
    pausedMs: 0,
    pause: null,
    previousPause: null,
    stop: { center: null, startedAt, elapsedMs: 0 },
  };
}

/** Returns the unpaused time from the start of the climb to `at`. */
export function getElapsedMs(clock: ClimbClock, at: Instant): number {
  const { startedAt, pausedMs, pause, previousPause } = clock;
  const pausedAfterMs = previousPause
    ? Math.max(0, previousPause.endedAt - Math.max(at, previousPause.startedAt))
    : 0;
  return Math.max(0, Math.min(at, pause?.startedAt ?? at) - startedAt - pausedMs + pausedAfterMs);
}

export function isPausedAt({ pause, previousPause }: ClimbClock, at: Instant): boolean {
  if (pause && at >= pause.startedAt) return true;
  return previousPause !== null && at >= previousPause.startedAt && at < previousPause.endedAt;
}

export function isInLongStop(clock: ClimbClock, at: Instant): boolean {
  return at - clock.stop.startedAt > MIN_OVERNIGHT_STOP_MS;
}

/** Counts the current stop, up to `at`, as paused, and starts a new stage. */
export function excludeStop(clock: ClimbClock, at: Instant): ClimbClock {
  const stopMs = getElapsedMs(clock, at) - clock.stop.elapsedMs;
  return { ...clock, pausedMs: clock.pausedMs + stopMs, stageStartedAt: at };
}

export function restartStop(clock: ClimbClock, at: Instant, center: Coordinate | null): ClimbClock {
  return { ...clock, stop: { center, startedAt: at, elapsedMs: getElapsedMs(clock, at) } };
}

export function updateStop(clock: ClimbClock, fix: Fix): ClimbClock {
  const { center } = clock.stop;
  const isStopped = center !== null && getDistanceM(center, fix) <= STOP_RADIUS_M;
  return isStopped ? clock : restartStop(clock, fix.at, { lat: fix.lat, lon: fix.lon });
}

export function endPause(clock: ClimbClock, at: Instant): ClimbClock {
  if (!clock.pause) return clock;
  const { startedAt } = clock.pause;
  const endedAt = Math.max(startedAt, at);
  return {
    ...clock,
    pausedMs: clock.pausedMs + endedAt - startedAt,
    pause: null,
    previousPause: { startedAt, endedAt },
  };
}
