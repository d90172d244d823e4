import type { Passage } from '../climb/climb';
import type { TrackPoint } from '../climb/trackPoint';
import { getElement } from '../geo/getElement';
import type { PlacePoint } from '../place/placePoint';
import { findLandmarkPasses } from '../route/landmarks';
import type { RecordPassage } from './tripRecord';

const MAX_PASSAGE_COUNT = 500;
const MAX_TITLE_SUMMIT_COUNT = 3;

function findPlacePassages(track: TrackPoint[], places: PlacePoint[]): RecordPassage[] {
  if (track.length === 0) return [];
  const path = track.map(({ lat, lon }) => ({ lat, lon, elevationM: null }));
  return places.flatMap((place) => {
    const { name, englishName, kind, elevationM, lat, lon } = place;
    return findLandmarkPasses(path, [place], []).map(({ projection }) => {
      const at = getElement(track, projection.segmentIndex).t;
      return { name, englishName, kind, elevationM, lat, lon, at };
    });
  });
}

/** Returns, in time order, the route points reached and the other `places` that `track` passes. */
export function listRecordPassages(
  routePassages: Passage[],
  track: TrackPoint[],
  places: PlacePoint[],
): RecordPassage[] {
  const reachedNames = new Set(routePassages.map(({ routePoint }) => routePoint.name));
  const otherPlaces = places.filter((place) => !reachedNames.has(place.name));
  return routePassages
    .map(({ routePoint, at }): RecordPassage => {
      const { name, englishName, kind, elevationM, lat, lon } = routePoint;
      return { name, englishName, kind, elevationM, lat, lon, at };
    })
    .concat(findPlacePassages(track, otherPlaces))
    .sort((left, right) => left.at - right.at)
    .slice(0, MAX_PASSAGE_COUNT);
}

/** Returns the highest distinct summits of `passages`, in the order first reached. */
export function selectTitleSummits(passages: RecordPassage[]) {
  const summits = passages
    .flatMap(({ kind, name, ...passage }) =>
      kind === 'summit' && name !== null ? [{ ...passage, name }] : [],
    )
    .filter((summit, index, all) => all.findIndex(({ name }) => name === summit.name) === index);
  return summits
    .sort((left, right) => (right.elevationM ?? 0) - (left.elevationM ?? 0))
    .slice(0, MAX_TITLE_SUMMIT_COUNT)
    .sort((left, right) => left.at - right.at);
}
