import type { Coordinate } from '../geo/coordinate';
import { roundCoordinate } from '../geo/roundCoordinate';
import type { Tile } from '../tiles/tile';
import type { Instant } from '../time/instant';

/** Increase it when a field is removed or changes its meaning. The watch ignores unknown fields. */
export const WATCH_PROTOCOL_VERSION = 1;

export const WATCH_STATUS_PATH = '/shirube/status';
export const WATCH_MAP_PATH_PREFIX = '/shirube/map/';
export const WATCH_ROUTE_PATH = `${WATCH_MAP_PATH_PREFIX}route`;

export type WatchCoordinate = [lat: number, lon: number];

export interface WatchStatus {
  version: number;
  climbId: string;
  /** Orders statuses, because a data item can arrive after a newer message. */
  sentAt: Instant;
  phase: 'active' | 'paused' | 'finished';
  position: { coordinate: WatchCoordinate; accuracyM: number; at: Instant } | null;
  /** The way that the climber came, oldest first. */
  recentTrack: WatchCoordinate[];
  nextPoint: { name: string; coordinate: WatchCoordinate; eta: Instant; distanceM: number } | null;
  hasArrived: boolean;
  offRoute: { episodeId: string; distanceM: number } | null;
  elapsedMs: number;
  distanceM: number;
  ascentM: number;
}

export interface WatchRoute {
  version: number;
  climbId: string;
  /** Empty for a climb without a route. */
  path: WatchCoordinate[];
  /** The indexes in `path` of the points whose incoming segment follows no known path. */
  untracedIndexes: number[];
  routePoints: WatchCoordinate[];
  /** The attribution that must be shown with the tiles. */
  mapCredit: string;
}

export function getWatchTilePath({ z, x, y }: Tile): string {
  return `${WATCH_MAP_PATH_PREFIX}tiles/${z}/${x}/${y}`;
}

export function encodeCoordinate(coordinate: Coordinate): WatchCoordinate {
  const { lat, lon } = roundCoordinate(coordinate);
  return [lat, lon];
}
