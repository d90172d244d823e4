import type { Coordinate } from '../geo/coordinate';
import type { Instant } from '../time/instant';

/** One GPS measurement. */
export interface Fix extends Coordinate {
  /** The time of the measurement, which can be long before its delivery. */
  at: Instant;
  /** Horizontal accuracy. */
  accuracyM: number;
  /** Every logged fix of one climb uses the same vertical datum, so differences are valid. */
  altitudeM: number | null;
}
