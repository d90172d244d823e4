import { isDeepStrictEqual } from 'node:util';

import type { DataSource, EntityManager } from 'typeorm';
import { v5 as createNameBasedUuid } from 'uuid';

import { measureDistanceM } from '../../geo/coordinate';
import { PlacePoint } from './placePoint.entity';
import type { PlaceFields } from './placeSchemas';
import { createSearchKey, createSearchText, listSearchKeys, splitNameParts } from './searchKeys';

/** Sources round one summit's position differently. */
const SAME_PLACE_DISTANCE_M = 100;
const PLACE_ID_NAMESPACE = '6f0b7d0e-52a4-4b6c-8f0e-3d1c9a7e5b24';

type IdentifiedPlace = PlaceFields & { id: string };

export interface ImportCounts {
  addedCount: number;
  updatedCount: number;
}

/** The same place gets the same id in every database, so ids saved on phones stay valid. */
export function createPlaceId({ name, lat, lon }: PlaceFields): string {
  return createNameBasedUuid(`${name} ${lat} ${lon}`, PLACE_ID_NAMESPACE);
}

/** Adds `places` in one transaction. A place with a stored place's name and position updates it. */
export function importPlaces(dataSource: DataSource, places: PlaceFields[]): Promise<ImportCounts> {
  return dataSource.transaction(async (manager) => {
    await manager.query('LOCK TABLE places IN SHARE ROW EXCLUSIVE MODE');
    const storedPlaces = (await manager.find(PlacePoint)).map(({ searchText, ...place }) => place);
    const storedPlacesById = new Map(storedPlaces.map((place) => [place.id, place]));
    const changedPlaces = mergePlaces(storedPlaces, places).filter(
      (place) => !isDeepStrictEqual(place, storedPlacesById.get(place.id)),
    );
    await upsertPlaces(manager, changedPlaces);
    const updatedCount = changedPlaces.filter((place) => storedPlacesById.has(place.id)).length;
    return { addedCount: changedPlaces.length - updatedCount, updatedCount };
  });
}

function mergePlaces(storedPlaces: IdentifiedPlace[], places: PlaceFields[]): IdentifiedPlace[] {
  const placesById = new Map<string, IdentifiedPlace>();
  const idsByNameKey = new Map<string, Set<string>>();

  function indexPlace(place: IdentifiedPlace): void {
    placesById.set(place.id, place);
    for (const key of listNameKeys(place)) {
      idsByNameKey.set(key, (idsByNameKey.get(key) ?? new Set<string>()).add(place.id));
    }
  }

  storedPlaces.forEach(indexPlace);
  for (const place of places) {
    const match = listNameKeys(place)
      .flatMap((key) => [...(idsByNameKey.get(key) ?? [])])
      .map((id) => placesById.get(id))
      .find((other) => other && measureDistanceM(other, place) <= SAME_PLACE_DISTANCE_M);
    indexPlace(match ? mergePlace(match, place) : { ...place, id: createPlaceId(place) });
  }
  return [...placesById.values()];
}

/** For 富士山（剣ヶ峯）, both 富士山 and 剣ヶ峯. */
function listNameKeys(place: PlaceFields): string[] {
  return splitNameParts(place.name).map(createSearchKey);
}

/** Takes the new values, and keeps the names that the new source lacks. */
function mergePlace(stored: IdentifiedPlace, place: PlaceFields): IdentifiedPlace {
  const isStoredNameFuller = listNameKeys(stored).length > listNameKeys(place).length;
  return {
    ...stored,
    ...place,
    name: isStoredNameFuller ? stored.name : place.name,
    reading: isStoredNameFuller ? stored.reading : (place.reading ?? stored.reading),
    englishName: place.englishName ?? stored.englishName,
  };
}

async function upsertPlaces(manager: EntityManager, places: IdentifiedPlace[]): Promise<void> {
  const rows = places.map(({ englishName, elevationM, ...columns }) => ({
    ...columns,
    english_name: englishName,
    elevation_m: elevationM,
    search_text: createSearchText(listSearchKeys({ ...columns, englishName })),
  }));
  await manager.query(
    `INSERT INTO places SELECT * FROM json_populate_recordset(NULL::places, $1)
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, reading = excluded.reading, english_name = excluded.english_name,
       kind = excluded.kind, lat = excluded.lat, lon = excluded.lon,
       elevation_m = excluded.elevation_m, search_text = excluded.search_text`,
    [JSON.stringify(rows)],
  );
}
