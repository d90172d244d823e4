import { pointToTileFraction } from '@mapbox/tilebelt';
import type { EntityManager } from 'typeorm';

import { type Coordinate, isInJapan } from '../../geo/coordinate';
import type { TileCoordinate } from '../../providers/tiles/tileProvider';
import { MAX_ZOOM, MIN_ZOOM } from '../tiles/tileResponse';

/** The number of cells along each side of a tile. */
export const GRID_SIZE = 56;

/** Stores the cells that `track` enters, at every zoom. */
export async function insertFootprints(
  manager: EntityManager,
  recordId: string,
  track: Coordinate[],
): Promise<void> {
  const tilesByKey = new Map<string, TileCoordinate & { cells: Set<number> }>();
  for (const { lat, lon } of track.filter(isInJapan)) {
    const [worldX, worldY] = pointToTileFraction(lon, lat, 0);
    for (let z = MIN_ZOOM; z <= MAX_ZOOM; z++) {
      const column = Math.floor(worldX * 2 ** z * GRID_SIZE);
      const row = Math.floor(worldY * 2 ** z * GRID_SIZE);
      const [x, y] = [Math.floor(column / GRID_SIZE), Math.floor(row / GRID_SIZE)];
      const key = `${z}/${x}/${y}`;
      const tile = tilesByKey.get(key) ?? { z, x, y, cells: new Set<number>() };
      tile.cells.add((row % GRID_SIZE) * GRID_SIZE + (column % GRID_SIZE));
      tilesByKey.set(key, tile);
    }
  }
  const tiles = [...tilesByKey.values()];
  await manager.query(
    `INSERT INTO footprints (record_id, z, x, y, cells)
     SELECT $1, * FROM unnest($2::smallint[], $3::int[], $4::int[], $5::bytea[])`,
    [
      recordId,
      tiles.map((tile) => tile.z),
      tiles.map((tile) => tile.x),
      tiles.map((tile) => tile.y),
      tiles.map((tile) => encodeCells([...tile.cells])),
    ],
  );
}

/** Returns the number of users for each cell in row-major order, or null for an empty tile. */
export async function countUsersByCell(
  manager: EntityManager,
  { z, x, y }: TileCoordinate,
): Promise<Uint32Array | null> {
  const userRows = await manager.query<{ cells: Buffer }[]>(
    `SELECT string_agg(cells, '') AS cells
     FROM footprints JOIN trip_records record ON record.id = record_id
     WHERE z = $1 AND x = $2 AND y = $3 GROUP BY record.user_id`,
    [z, x, y],
  );
  if (userRows.length === 0) return null;
  const userCounts = new Uint32Array(GRID_SIZE * GRID_SIZE);
  for (const { cells } of userRows) {
    for (const cellIndex of decodeCells(cells)) {
      userCounts[cellIndex] = (userCounts[cellIndex] ?? 0) + 1;
    }
  }
  return userCounts;
}

function decodeCells(bytes: Buffer): Set<number> {
  const cellIndexes = new Set<number>();
  for (let offset = 0; offset < bytes.length; offset += 2) {
    cellIndexes.add(bytes.readUInt16BE(offset));
  }
  return cellIndexes;
}

function encodeCells(cellIndexes: number[]): Buffer {
  const bytes = Buffer.alloc(cellIndexes.length * 2);
  cellIndexes.forEach((cellIndex, index) => bytes.writeUInt16BE(cellIndex, index * 2));
  return bytes;
}
