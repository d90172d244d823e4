import type { BoundingBox } from '../domain/geo/coordinate';
import type { PlacePoint } from '../domain/place/placePoint';
import { createSearchKey, createSearchText } from '../domain/place/searchKey';
import type { SqlExecutor } from '../services/sqlConnection';

/** A place has a row for each area that holds it. */
const SELECT_PLACES = `SELECT id, name, reading, english_name AS englishName, kind, lat, lon,
  elevation_m AS elevationM FROM saved_places`;

export async function savePlaces(
  executor: SqlExecutor,
  areaId: string,
  places: PlacePoint[],
): Promise<void> {
  const rows = places.map((place) => ({ ...place, searchText: createSearchText(place) }));
  await executor.run(
    `INSERT OR REPLACE INTO saved_places
       (area_id, id, name, reading, english_name, kind, lat, lon, elevation_m, search_text)
     SELECT ?, value ->> 'id', value ->> 'name', value ->> 'reading', value ->> 'englishName',
       value ->> 'kind', value ->> 'lat', value ->> 'lon', value ->> 'elevationM',
       value ->> 'searchText'
     FROM json_each(?)`,
    [areaId, JSON.stringify(rows)],
  );
}

/** Returns the highest places first; all of them when `limit` is null. */
export function listSavedPlaces(
  executor: SqlExecutor,
  [west, south, east, north]: BoundingBox,
  limit: number | null,
): Promise<PlacePoint[]> {
  return executor.getAll(
    `${SELECT_PLACES} WHERE lat BETWEEN ? AND ? AND lon BETWEEN ? AND ?
     GROUP BY id ORDER BY elevation_m DESC LIMIT coalesce(?, -1)`,
    [south, north, west, east, limit],
  );
}

export async function findSavedPlace(
  executor: SqlExecutor,
  placeId: string,
): Promise<PlacePoint | null> {
  const [place] = await executor.getAll<PlacePoint>(`${SELECT_PLACES} WHERE id = ?`, [placeId]);
  return place ?? null;
}

/** Returns names that start with `text` before those that contain it, and higher places first. */
export async function searchSavedPlaces(
  executor: SqlExecutor,
  text: string,
  limit: number,
): Promise<PlacePoint[]> {
  const key = createSearchKey(text);
  if (key === '') return [];
  return executor.getAll(
    `${SELECT_PLACES} WHERE instr(search_text, ?) > 0
     GROUP BY id ORDER BY instr(search_text, ?) = 0, elevation_m DESC LIMIT ?`,
    [key, ` ${key}`, limit],
  );
}
