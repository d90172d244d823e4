import type { Fix } from '../navigation/fix';
import type { Instant } from '../time/instant';

/** The sharing of one climb, since sharing was last turned on. */
export interface LiveShare {
  climbId: string;
  userId: string;
  /** Every fix from this time on has been shared. Earlier passing times are private. */
  sharedSince: Instant;
  /** The first fix at or after this time is sent. */
  nextPositionDueAt: Instant;
  /** The number of positions that have become due and that the server has not acknowledged. */
  waitingCount: number;
  /** When the server last acknowledged a position. */
  sentAt: Instant | null;
  /** The time of the fix in that position. */
  sentFixAt: Instant | null;
}

/** GPS altitude is never shared: its datum can be 45 m off, and watchers may read it to rescuers. */
export type SharedFix = Omit<Fix, 'altitudeM'>;
