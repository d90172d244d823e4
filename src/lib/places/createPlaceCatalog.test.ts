import { buildPlace } from '../../../test/builders/buildPlace';
import { buildCoordinate, buildRoute } from '../../../test/builders/buildRoute';
import { createApiError } from '../../../test/fakes/createFakeApi';
import { respondWithPlaces, saveMapArea } from '../../../test/saveMapArea';
import { startRuntime } from '../../../test/startRuntime';

let runtime;

beforeEach(async () => {
  runtime = await startRuntime();
  respondWithPlaces(runtime, []);
});

const kamikochi = buildPlace({
  id: 'kamikochi',
  name: '上高地',
  reading: 'かみこうち',
  englishName: null,
  elevationM: 1505,
});

it.each([
  ['槍ヶ岳', 'yarigatake'],
  ['槍ケ岳', 'yarigatake'],
  ['槍が岳', 'yarigatake'],
  ['やりがたけ', 'yarigatake'],
  ['ﾔﾘ', 'yarigatake'],
  ['Mt. Yari', 'yarigatake'],
  ['ｙａｒｉ', 'yarigatake'],
  ['Kamikōchi', 'kamikochi'],
  ['kamikouchi', 'kamikochi'],
])('finds a saved place by "%s"', async (text, expectedId) => {
  await saveMapArea(runtime, { places: [buildPlace(), kamikochi] });

  expect((await runtime.places.searchSaved(text)).map(({ id }) => id)).toEqual([expectedId]);
});

it.each(['%', '_', "' OR 1=1 --", ' '])('finds nothing for "%s"', async (text) => {
  await saveMapArea(runtime, { places: [buildPlace()] });

  expect(await runtime.places.searchSaved(text)).toEqual([]);
});

it('saves every place of an area that holds more than one response', async () => {
  const places = Array.from({ length: 700 }, (_, index) =>
    buildPlace({ id: String(index), eastM: index - 350, northM: (index % 100) * 10 - 500 }),
  );
  await saveMapArea(runtime, { places });
  runtime.services.connectivity.setOnline(false);

  const path = [buildCoordinate(-900, -900), buildCoordinate(900, 900)];
  expect(await runtime.places.findNearPath(path)).toHaveLength(700);
});

it('uses saved places for a path when the server fails', async () => {
  await saveMapArea(runtime, { places: [buildPlace()] });
  runtime.services.api.respond('get /places', createApiError(500, 'internal_error'));

  expect(await runtime.places.findNearPath(buildRoute().path)).toEqual([buildPlace()]);
});

it('keeps a place until the last area that holds it is deleted', async () => {
  const first = await saveMapArea(runtime, { places: [buildPlace()] });
  const second = await saveMapArea(runtime, {
    bbox: [137.6, 36.22, 137.68, 36.28],
    places: [buildPlace()],
  });
  runtime.services.connectivity.setOnline(false);

  await runtime.mapAreas.deleteArea(first.id);
  await runtime.mapAreas.waitUntilIdle();
  expect(await runtime.places.getById('yarigatake')).toEqual(buildPlace());

  await runtime.mapAreas.deleteArea(second.id);
  await runtime.mapAreas.waitUntilIdle();
  expect(await runtime.places.getById('yarigatake')).toBeNull();
});
