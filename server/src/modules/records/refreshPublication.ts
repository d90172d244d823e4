import type { EntityManager } from 'typeorm';

import { measureDistanceM } from '../../geo/coordinate';
import { insertFootprints } from '../footprints/footprintQueries';
import { listPlacesAlongTrack } from '../places/placeQueries';
import { createSearchText, listSearchKeys } from '../places/searchKeys';
import { listTrackPoints } from '../trackPoints/trackPointQueries';
import type { TrackPointFields } from '../trackPoints/trackPointSchemas';
import { Publication } from './publication.entity';
import type { PublicTrackPoint } from './recordSchemas';
import { listIndexedGrams } from './searchGrams';
import { isKept, isPublic, TripRecord } from './tripRecord.entity';

const MIN_POINT_SPACING_M = 10;
/** The most that the app imports from one GPX file. */
const MAX_POINT_COUNT = 20_000;

/** Rebuilds or removes a record's public track, search entry and footprints. */
export async function refreshPublication(manager: EntityManager, id: string): Promise<void> {
  await manager.delete(Publication, id);
  const record = await manager.findOneBy(TripRecord, { id });
  if (!record || !isPublic(record)) return;

  const track = createPublicTrack(record, await listTrackPoints(manager, id));
  const passedPlaces = record.passages
    .filter((passage) => isKept(record, new Date(passage.at)))
    .map(({ name, englishName }) => ({ name: name ?? '', englishName }));
  const nearbyPlaces = await listPlacesAlongTrack(manager, track);
  const names = [{ name: record.title }, ...passedPlaces, ...nearbyPlaces];
  const keys = [...new Set(names.flatMap(listSearchKeys))];
  await manager.insert(Publication, {
    id,
    publishedAt: record.publishedAt ?? record.updatedAt,
    searchText: createSearchText(keys),
    searchGrams: listIndexedGrams(keys),
    track,
  });
  await insertFootprints(manager, id, track);
}

function createPublicTrack(record: TripRecord, points: TrackPointFields[]): PublicTrackPoint[] {
  let track = points.filter((point) => isKept(record, point.t));
  let spacingM = MIN_POINT_SPACING_M;
  do {
    track = downsampleTrack(track, spacingM);
    spacingM *= 2;
  } while (track.length > MAX_POINT_COUNT);

  return track.map(({ t, lat, lon, altM }) => ({
    t: t.toISOString(),
    lat: Number(lat.toFixed(6)),
    lon: Number(lon.toFixed(6)),
    altM: altM === null ? null : Number((altM + record.altitudeOffsetM).toFixed(1)),
  }));
}

/** Keeps both ends, and each point that is at least `spacingM` from the last one kept. */
function downsampleTrack(points: TrackPointFields[], spacingM: number): TrackPointFields[] {
  const keptPoints: TrackPointFields[] = [];
  points.forEach((point, index) => {
    const previous = keptPoints.at(-1);
    if (!previous || index === points.length - 1 || measureDistanceM(previous, point) >= spacingM) {
      keptPoints.push(point);
    }
  });
  return keptPoints;
}
