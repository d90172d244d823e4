import type { Coordinate } from '../geo/coordinate';
import type { Fix } from '../navigation/fix';
import type { Instant } from '../time/instant';

/** An accepted fix in the GPS log. `t` is unique within a climb. */
export interface TrackPoint extends Coordinate {
  t: Instant;
  /** GPS altitude. Differences are valid, but the datum can be 45 m off sea level. */
  altM: number | null;
  accuracyM: number;
}

export function convertFixToTrackPoint({ at, lat, lon, altitudeM, accuracyM }: Fix): TrackPoint {
  return { t: at, lat, lon, altM: altitudeM, accuracyM };
}

export function convertTrackPointToFix({ t, lat, lon, altM, accuracyM }: TrackPoint): Fix {
  return { at: t, lat, lon, altitudeM: altM, accuracyM };
}
