import { pointToTile } from '@mapbox/tilebelt';
import { Between, type DataSource, type EntityManager } from 'typeorm';

import type { BoundingBox, Coordinate } from '../../geo/coordinate';
import { PlacePoint } from './placePoint.entity';
import { createSearchKey } from './searchKeys';

/** A tile of this zoom is about 120 m wide in Japan. */
const PROXIMITY_ZOOM = 18;
const PROXIMITY_MARGIN_DEG = 0.005;
const NEIGHBOR_OFFSETS = [-1, 0, 1];

/** Returns the highest `limit` places in the box. */
export async function listPlacesInBox(
  dataSource: DataSource,
  [west, south, east, north]: BoundingBox,
  limit: number,
): Promise<{ places: PlacePoint[]; isTruncated: boolean }> {
  const places = await dataSource.getRepository(PlacePoint).find({
    where: { lat: Between(south, north), lon: Between(west, east) },
    order: { elevationM: 'DESC', id: 'DESC' },
    take: limit + 1,
  });
  return { places: places.slice(0, limit), isTruncated: places.length > limit };
}

/** Ranks whole names first, then names that start with `query`, and the higher place first. */
export async function searchPlaces(
  dataSource: DataSource,
  query: string,
  limit: number,
): Promise<PlacePoint[]> {
  const key = createSearchKey(query);
  if (!key) return [];
  return dataSource
    .getRepository(PlacePoint)
    .createQueryBuilder('place')
    .where('place.search_text LIKE :substring')
    .orderBy('(place.search_text LIKE :whole)::int + (place.search_text LIKE :prefix)::int', 'DESC')
    .addOrderBy('place.elevationM', 'DESC')
    .addOrderBy('place.id')
    .setParameters({ substring: `%${key}%`, whole: `% ${key} %`, prefix: `% ${key}%` })
    .limit(limit)
    .getMany();
}

/** Returns the places in or beside a tile that `track` enters: within about 120 to 300 m of it. */
export async function listPlacesAlongTrack(
  manager: EntityManager,
  track: Coordinate[],
): Promise<PlacePoint[]> {
  if (track.length === 0) return [];
  const getRange = (values: number[]) =>
    Between(Math.min(...values) - PROXIMITY_MARGIN_DEG, Math.max(...values) + PROXIMITY_MARGIN_DEG);
  const places = await manager.findBy(PlacePoint, {
    lat: getRange(track.map((point) => point.lat)),
    lon: getRange(track.map((point) => point.lon)),
  });
  const getTile = ({ lat, lon }: Coordinate) => pointToTile(lon, lat, PROXIMITY_ZOOM);
  const enteredTiles = new Set(track.map(getTile).map(([x, y]) => `${x}/${y}`));
  return places.filter((place) => {
    const [x, y] = getTile(place);
    return NEIGHBOR_OFFSETS.some((offsetX) =>
      NEIGHBOR_OFFSETS.some((offsetY) => enteredTiles.has(`${x + offsetX}/${y + offsetY}`)),
    );
  });
}
