export const TILE_LAYERS = ['base', 'footprints'] as const;

export type TileLayer = (typeof TILE_LAYERS)[number];

/** The zoom levels that the server has tiles for. */
export const MIN_TILE_ZOOM = 9;
export const MAX_TILE_ZOOM = 16;

export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** One layer's image of one tile. */
export interface TileFile extends Tile {
  layer: TileLayer;
}

const URL_PREFIX_BY_LAYER = { base: '/tiles', footprints: '/footprints' };

export function getTileUrlTemplate(baseUrl: string, layer: TileLayer): string {
  return `${baseUrl}${URL_PREFIX_BY_LAYER[layer]}/{z}/{x}/{y}.png`;
}

export function getTileUrl(baseUrl: string, { layer, z, x, y }: TileFile): string {
  return getTileUrlTemplate(baseUrl, layer).replace('{z}/{x}/{y}', `${z}/${x}/${y}`);
}

export function getTileDirectory(layer: TileLayer): string {
  return `tiles/${layer}`;
}

/** The native maps read this layout, which has no file extension. */
export function getTilePath({ layer, z, x, y }: TileFile): string {
  return `${getTileDirectory(layer)}/${z}/${x}/${y}`;
}

/** Returns the zoom level of the tiles that a camera at `cameraZoom` shows. */
export function getTileZoom(cameraZoom: number): number {
  return Math.min(Math.max(Math.round(cameraZoom), MIN_TILE_ZOOM), MAX_TILE_ZOOM);
}
