import { ApiError, getErrorCode } from '../../api/apiError';
import {
  findSavedPlace,
  listSavedPlaces,
  savePlaces,
  searchSavedPlaces,
} from '../../db/savedPlaceRepository';
import { expandBoundingBox, getBoundingBox } from '../../domain/geo/boundingBox';
import type { BoundingBox, Coordinate } from '../../domain/geo/coordinate';
import type { PlacePoint } from '../../domain/place/placePoint';
import { LANDMARK_RADIUS_M } from '../../domain/route/landmarks';
import { SECOND_MS } from '../../domain/time/instant';
import type { Core } from '../runtime/core';

export const MAX_SEARCH_TEXT_LENGTH = 100;

const VIEWPORT_PLACE_COUNT = 150;
const SEARCH_RESULT_COUNT = 30;
/** Also bounds the time for which saving one page blocks the JavaScript thread. */
const PAGE_PLACE_COUNT = 300;
const MAX_BOX_SPLIT_DEPTH = 6;
/** A weak signal must not hold up an action that saved places can serve. */
const REQUEST_TIMEOUT_MS = 6 * SECOND_MS;

export type PlaceCatalog = ReturnType<typeof createPlaceCatalog>;

function splitIntoQuadrants([west, south, east, north]: BoundingBox): BoundingBox[] {
  const [lon, lat] = [(west + east) / 2, (south + north) / 2];
  return [
    [west, south, lon, lat],
    [lon, south, east, lat],
    [west, lat, lon, north],
    [lon, lat, east, north],
  ];
}

/** Keeps the first place with each id. */
export function mergePlaces(...lists: PlacePoint[][]): PlacePoint[] {
  const placesById = new Map<string, PlacePoint>();
  for (const place of lists.flat()) if (!placesById.has(place.id)) placesById.set(place.id, place);
  return [...placesById.values()];
}

/** Named places, from the server and from saved areas. */
export function createPlaceCatalog({ services: { api, connectivity }, database }: Core) {
  /** Returns every place in `bbox`, in pages. The server returns only the highest of a full box. */
  async function fetchPages(
    bbox: BoundingBox,
    options: { signal?: AbortSignal; timeoutMs?: number },
    depth = 0,
  ): Promise<PlacePoint[][]> {
    const query = { bbox: bbox.join(), limit: PAGE_PLACE_COUNT };
    const { places, isTruncated } = await api.request('get', '/places', { query, ...options });
    if (!isTruncated || depth === MAX_BOX_SPLIT_DEPTH) return [places];
    const pages = [];
    for (const quadrant of splitIntoQuadrants(bbox)) {
      pages.push(...(await fetchPages(quadrant, options, depth + 1)));
    }
    return pages;
  }

  async function saveAreaPlaces(areaId: string, bbox: BoundingBox, signal: AbortSignal) {
    for (const page of await fetchPages(bbox, { signal })) await savePlaces(database, areaId, page);
  }

  async function fetchHighest(bbox: BoundingBox, signal: AbortSignal): Promise<PlacePoint[]> {
    const query = { bbox: bbox.join(), limit: VIEWPORT_PLACE_COUNT };
    return (await api.request('get', '/places', { query, signal })).places;
  }

  async function searchOnline(text: string, signal: AbortSignal): Promise<PlacePoint[]> {
    const query = { q: text, limit: SEARCH_RESULT_COUNT };
    return (await api.request('get', '/places/search', { query, signal })).places;
  }

  /** Returns the places in the box around `path`: the server's, or else the saved ones. */
  async function findNearPath(path: readonly Coordinate[]): Promise<PlacePoint[]> {
    if (path.length === 0) return [];
    const bbox = expandBoundingBox(getBoundingBox(path), LANDMARK_RADIUS_M);
    try {
      if (connectivity.isOnline()) {
        return mergePlaces(...(await fetchPages(bbox, { timeoutMs: REQUEST_TIMEOUT_MS })));
      }
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
    }
    return listSavedPlaces(database, bbox, null);
  }

  /** Returns null for a place that is not saved and that is unknown or cannot be asked for. */
  async function getById(id: string): Promise<PlacePoint | null> {
    const savedPlace = await findSavedPlace(database, id);
    if (savedPlace || !connectivity.isOnline()) return savedPlace;
    try {
      return await api.request('get', '/places/{id}', { path: { id } });
    } catch (error) {
      if (getErrorCode(error) === 'not_found') return null;
      throw error;
    }
  }

  return {
    saveAreaPlaces,
    fetchHighest,
    listHighestSaved: (bbox: BoundingBox) => listSavedPlaces(database, bbox, VIEWPORT_PLACE_COUNT),
    searchOnline,
    searchSaved: (text: string) => searchSavedPlaces(database, text, SEARCH_RESULT_COUNT),
    findNearPath,
    getById,
  };
}
