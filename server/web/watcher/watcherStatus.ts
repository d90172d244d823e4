import type { WatchedClimb } from '../../src/modules/share/shareSchemas';

const STALE_AFTER_MS = 30 * 60_000;
const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

/** 08:00 in Japan, as the time since midnight UTC. Parties have left their hut by then. */
const STAY_END_TIME_OF_DAY_MS = 23 * HOUR_MS;
const MIN_STAY_MS = 4 * HOUR_MS;

export type WatcherStatus =
  | 'descended'
  | 'sharingOff'
  | 'arrived'
  | 'overdue'
  | 'runningLate'
  | 'waiting'
  | 'overnight'
  | 'paused'
  | 'stale'
  | 'offRoute'
  | 'live';

export function isPositionStale(position: { at: string }, now: number): boolean {
  return now - Date.parse(position.at) > STALE_AFTER_MS;
}

export function isPastPlannedDescent({ plannedDescentAt }: WatchedClimb, now: number): boolean {
  return plannedDescentAt !== null && now > Date.parse(plannedDescentAt);
}

/** A route that ends on a summit or at a hut leaves the climber on the mountain. */
function hasReachedTrailhead({ arrivedAt, route }: WatchedClimb): boolean {
  const lastKind = route?.points.at(-1)?.kind;
  return arrivedAt !== null && lastKind !== 'summit' && lastKind !== 'hut';
}

/** A stay explains the silence only until the next morning. */
function getStayEnd(since: string): number {
  const earliestEnd = Date.parse(since) + MIN_STAY_MS;
  return (
    Math.ceil((earliestEnd - STAY_END_TIME_OF_DAY_MS) / DAY_MS) * DAY_MS + STAY_END_TIME_OF_DAY_MS
  );
}

/** Returns the first status that applies at `now`, in epoch milliseconds of the server's clock. */
export function getWatcherStatus(climb: WatchedClimb, now: number): WatcherStatus {
  const { position, overnightStay } = climb;
  const hasRecentPosition = position !== null && !isPositionStale(position, now);

  if (climb.endedAt) return 'descended';
  if (climb.sharingOffAt) return 'sharingOff';
  if (hasReachedTrailhead(climb)) return 'arrived';
  if (isPastPlannedDescent(climb, now)) return hasRecentPosition ? 'runningLate' : 'overdue';
  if (!position) return 'waiting';
  if (overnightStay && (hasRecentPosition || now < getStayEnd(overnightStay.since))) {
    return 'overnight';
  }
  if (climb.isPaused && !overnightStay) return 'paused';
  if (!hasRecentPosition) return 'stale';
  return position.isOffRoute ? 'offRoute' : 'live';
}

/** The statuses in which the phone's last ETAs still describe what the climber is doing. */
const STATUSES_WITH_ETAS: WatcherStatus[] = ['live', 'offRoute', 'runningLate', 'stale'];

export function hasValidEtas(climb: WatchedClimb, status: WatcherStatus): boolean {
  return STATUSES_WITH_ETAS.includes(status) && !climb.overnightStay;
}
