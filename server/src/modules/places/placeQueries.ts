import { Between, type DataSource } from 'typeorm';

import type { BoundingBox } from '../../geo/coordinate';
import { PlacePoint } from './placePoint.entity';
import { createSearchKey } from './searchKeys';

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
