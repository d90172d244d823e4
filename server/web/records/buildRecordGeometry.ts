import { type Coordinate, measureDistanceM } from '../../src/geo/coordinate';
import { sampleEvenly } from '../../src/geo/sampleEvenly';
import type { PublicRecord, PublicTrackPoint } from '../../src/modules/records/recordSchemas';
import type { ProfilePoint } from '../common/ElevationProfile';
import type { MapScene } from '../common/mapScene';

const MAX_MAP_POINT_COUNT = 3000;
const MAX_PROFILE_POINT_COUNT = 300;
const MAX_PHOTO_PIN_COUNT = 20;

export interface PhotoPin extends Coordinate {
  id: string;
}

export function buildRecordScene({ track, passages }: PublicRecord): MapScene {
  const points = sampleEvenly(track, MAX_MAP_POINT_COUNT);
  return {
    lines: [{ kind: 'track', coordinates: points.map(({ lat, lon }) => [lat, lon]) }],
    pins: passages.filter((passage) => passage.name),
    position: null,
  };
}

/** Distances are scaled to end at the record's own figure, which the phone measured. */
export function buildProfile(track: PublicTrackPoint[], totalDistanceM: number): ProfilePoint[] {
  let trackLengthM = 0;
  const points = track.map((point, index) => {
    trackLengthM += measureDistanceM(track[index - 1] ?? point, point);
    return { distanceM: trackLengthM, elevationM: point.altM };
  });
  const scale = trackLengthM > 0 ? totalDistanceM / trackLengthM : 0;
  return sampleEvenly(points, MAX_PROFILE_POINT_COUNT).map(({ distanceM, elevationM }) => ({
    distanceM: distanceM * scale,
    elevationM,
  }));
}

export function listPhotoPins({ media }: PublicRecord): PhotoPin[] {
  const pins = media.flatMap(({ id, kind, lat, lon }) =>
    kind === 'photo' && lat !== null && lon !== null ? [{ id, lat, lon }] : [],
  );
  return sampleEvenly(pins, MAX_PHOTO_PIN_COUNT);
}
