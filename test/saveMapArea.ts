import { containsCoordinate } from '../src/domain/geo/boundingBox';

/** About 2 km square, around the test origin. */
export const ORIGIN_BOX = [137.626, 36.241, 137.648, 36.259];

export const SMALL_ZOOM_RANGE = { minZoom: 10, maxZoom: 14 };

/** Scripts the server's place list, which every download asks for. */
export function respondWithPlaces(runtime, places) {
  runtime.services.api.respond('get /places', ({ query }) => {
    const bbox = query.bbox.split(',').map(Number);
    const matches = places.filter((place) => containsCoordinate(bbox, place));
    return { places: matches.slice(0, query.limit), isTruncated: matches.length > query.limit };
  });
}

/** Downloads a box to the end, and returns its area. */
export async function saveMapArea(
  runtime,
  { bbox = ORIGIN_BOX, zoomRange = SMALL_ZOOM_RANGE, places = [] } = {},
) {
  respondWithPlaces(runtime, places);
  await runtime.mapAreas.downloadBox(bbox, zoomRange);
  await runtime.mapAreas.waitUntilIdle();
  return runtime.mapAreas.store.getState().areas.at(-1);
}
