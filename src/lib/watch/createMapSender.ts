import type { Climb } from '../../domain/climb/climb';
import type { ClimbSnapshot } from '../../domain/climb/climbEvent';
import { getDistanceM } from '../../domain/geo/geometry';
import { getActiveRoute } from '../../domain/navigation/activeRoute';
import type { Fix } from '../../domain/navigation/fix';
import { MINUTE_MS } from '../../domain/time/instant';
import { encodeWatchRoute } from '../../domain/watch/encodeWatchRoute';
import {
  getWatchTilePath,
  WATCH_MAP_PATH_PREFIX,
  WATCH_ROUTE_PATH,
} from '../../domain/watch/watchMessages';
import type { Wearable } from '../../services/wearable';
import type { MapAreas } from '../tiles/createMapAreas';
import { readStoredTileSource } from '../tiles/tileSource';

/** The watch's default zoom level goes first. Each radius covers its screen with a margin. */
const TILE_RADII = [
  { zoom: 15, radiusM: 900 },
  { zoom: 14, radiusM: 1600 },
  { zoom: 16, radiusM: 500 },
  { zoom: 13, radiusM: 3000 },
  { zoom: 12, radiusM: 6000 },
];
const TILE_SEARCH_DISTANCE_M = 100;
/** A download can complete while the climber stands still. */
const TILE_SEARCH_INTERVAL_MS = 5 * MINUTE_MS;

/** Returns a function that sends what the watch lacks of a snapshot's route and saved tiles. */
export function createMapSender(mapAreas: MapAreas, wearable: Wearable) {
  const sentTilePaths = new Set<string>();
  let sentRouteKey: string | null = null;
  let searchedFix: Fix | null = null;

  async function sendRoute(climb: Climb): Promise<void> {
    const key = `${climb.id}:${climb.routeRevision}`;
    if (key === sentRouteKey) return;
    const { credit } = await readStoredTileSource();
    const route = getActiveRoute(climb.route, climb.navigation);
    const message = encodeWatchRoute(climb.id, route, credit.text);
    await wearable.putData(WATCH_ROUTE_PATH, JSON.stringify(message));
    sentRouteKey = key;
  }

  async function sendTiles(fix: Fix): Promise<void> {
    const isSearched =
      searchedFix !== null &&
      fix.at - searchedFix.at < TILE_SEARCH_INTERVAL_MS &&
      getDistanceM(searchedFix, fix) < TILE_SEARCH_DISTANCE_M;
    if (isSearched) return;
    for (const { zoom, radiusM } of TILE_RADII) {
      for (const tile of await mapAreas.listSavedTiles(fix, radiusM, zoom)) {
        if (sentTilePaths.has(tile.path)) continue;
        await wearable.putFile(getWatchTilePath(tile), tile.path);
        sentTilePaths.add(tile.path);
      }
    }
    searchedFix = fix;
  }

  async function deleteMap(): Promise<void> {
    sentTilePaths.clear();
    sentRouteKey = null;
    searchedFix = null;
    await wearable.deleteData(WATCH_MAP_PATH_PREFIX);
  }

  return async function sendMap({ climb, lastFix }: ClimbSnapshot): Promise<void> {
    if (climb.state === 'finished') return deleteMap();
    await sendRoute(climb);
    if (lastFix) await sendTiles(lastFix);
  };
}
