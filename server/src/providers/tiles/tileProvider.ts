export const TILE_SIZE_PX = 256;

export interface TileCoordinate {
  z: number;
  x: number;
  y: number;
}

/** Resolves to a PNG, or to null where the source has no tile. */
export type TileLoader = (tile: TileCoordinate) => Promise<Buffer | null>;

export interface TileProvider {
  /** The attribution that every map must show. */
  credit: { text: string; url: string | null };
  /** The starting value for download size estimates. */
  meanTileBytes: number;
  loadTile: TileLoader;
}
