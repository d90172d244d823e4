import type { DevServer } from './devServer';

/** Returns the id of the demo area's place with this English name. */
export async function findPlaceId(server: DevServer, englishName: string): Promise<string> {
  const query = new URLSearchParams({ q: englishName });
  const { places } = await server.request('GET', `/places/search?${query}`);
  return places.find((place) => place.englishName === englishName).id;
}
