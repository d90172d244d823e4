import type { BoundingBox } from '../geo/coordinate';
import type { Instant } from '../time/instant';
import { MAX_TILE_ZOOM } from './tile';
import type { ZoomRange } from './zoomRange';

export const MAX_AREA_TILE_COUNT = 60_000;
export const MIN_FREE_SPACE_BYTES = 500_000_000;
export const ROUTE_CORRIDOR_RADIUS_M = 2000;

export const FULL_ZOOM_RANGE: ZoomRange = { minZoom: 10, maxZoom: MAX_TILE_ZOOM };

/** The survey map draws foot trails from this zoom level. */
export const MIN_TRAIL_ZOOM = 15;

/** The server has tiles inside this box only. */
export const JAPAN_BOUNDS: BoundingBox = [122, 20, 154, 46];

export type MapAreaStatus = 'downloading' | 'ready' | 'failed' | 'deleting';

export type DownloadFailure = 'incomplete' | 'lowStorage';

/** An area that the server offers for download. */
export interface ReadyMadeArea {
  id: string;
  name: string;
  englishName: string;
  bbox: BoundingBox;
}

export interface MapArea extends ZoomRange {
  id: string;
  kind: 'readyMade' | 'custom' | 'route';
  /** The id of the ready-made area or of the plan, or a custom box's bounds and zoom range. */
  sourceId: string;
  /** A custom box or a route takes the name of its highest place, once its places are saved. */
  name: string | null;
  englishName: string | null;
  bbox: BoundingBox;
  status: MapAreaStatus;
  /** The cause of the last failure. It stays set during a retry. */
  failure: DownloadFailure | null;
  tileCount: number;
  /** Counts each layer of a tile, and includes files that other areas share. */
  savedFileCount: number;
  sizeBytes: number;
  downloadedAt: Instant | null;
}

export type DownloadRefusalReason = 'tooManyTiles' | 'outsideJapan' | 'lowStorage';

/** A download that was refused before anything was stored. */
export class DownloadRefusedError extends Error {
  readonly reason: DownloadRefusalReason;

  constructor(reason: DownloadRefusalReason, message: string) {
    super(message);
    this.name = 'DownloadRefusedError';
    this.reason = reason;
  }
}
