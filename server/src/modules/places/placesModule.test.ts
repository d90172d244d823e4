import { describe, expect, it } from 'vitest';

import { seedPlaces } from '../../../dev/seed/seedPlaces';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { importPlaces } from './importPlaces';

const server = await setUpTestServer();
await seedPlaces(server.context);

function buildPlace(overrides) {
  return {
    name: '剣ヶ峯',
    reading: 'けんがみね',
    englishName: null,
    kind: 'summit',
    lat: 35.360738,
    lon: 138.727373,
    elevationM: 3176,
    ...overrides,
  };
}

async function searchNames(q) {
  const response = await server.http.get('/places/search').query({ q });
  return response.body.places.map((place) => place.name);
}

describe('GET /places', () => {
  it('returns only the places in the box', async () => {
    const response = await server.http.get('/places?bbox=137.58,36.22,137.59,36.23');

    expect(response.body).toMatchObject({ places: [{ name: '焼岳' }], isTruncated: false });
  });

  it('returns the highest places when there are more than the limit', async () => {
    const response = await server.http.get('/places?bbox=122,20,154,46&limit=2');

    expect(response.body).toMatchObject({
      places: [{ name: '奥穂高岳' }, { name: '槍ヶ岳' }],
      isTruncated: true,
    });
  });

  it.each(['', '1,2,3', '138,36,137,37', 'a,b,c,d', ',,,', '0,0,1,91'])(
    'refuses the bbox "%s"',
    async (bbox) => {
      const response = await server.http.get('/places').query({ bbox });

      expect(response.status).toBe(400);
    },
  );
});

describe('GET /places/search', () => {
  it.each(['槍ヶ岳', '槍ケ岳', '槍が岳', 'やりがたけ', 'ﾔﾘｶﾞﾀｹ', 'yari', 'Mt. Yarigatake'])(
    'ranks 槍ヶ岳 first for %s',
    async (query) => {
      expect((await searchNames(query))[0]).toBe('槍ヶ岳');
    },
  );

  it.each(['kamikochi', 'Kamikōchi', 'kamikouchi'])('ignores long vowels in %s', async (query) => {
    expect(await searchNames(query)).toEqual(['上高地']);
  });

  it('ranks a whole name above a higher place that starts with it', async () => {
    expect(await searchNames('明神')).toEqual(['明神', '明神岳']);
  });

  it('does not treat % as a wildcard', async () => {
    expect(await searchNames('%')).toEqual([]);
  });
});

describe('importPlaces', () => {
  it('changes nothing when run again', async () => {
    const places = [buildPlace({ name: '再実行山', lat: 34 })];
    await importPlaces(server.dataSource, places);

    expect(await importPlaces(server.dataSource, places)).toEqual({
      addedCount: 0,
      updatedCount: 0,
    });
  });

  it("merges one summit from two sources and keeps the massif's name", async () => {
    const fullName = { name: '富士山（剣ヶ峯）', reading: 'ふじさん（けんがみね）', lat: 35.36083 };
    await importPlaces(server.dataSource, [buildPlace(fullName)]);

    await importPlaces(server.dataSource, [buildPlace({})]);

    expect(await searchNames('剣ケ峰')).toEqual(['富士山（剣ヶ峯）']);
    expect(await searchNames('fuji')).toContain('富士山（剣ヶ峯）');
  });

  it('keeps distant places of one name apart', async () => {
    const places = [
      buildPlace({ name: '丸山', lat: 33 }),
      buildPlace({ name: '丸山', lat: 33.01 }),
    ];

    expect((await importPlaces(server.dataSource, places)).addedCount).toBe(2);
  });
});

it('gets a place by id', async () => {
  const [place] = (await server.http.get('/places/search?q=焼岳')).body.places;

  expect((await server.http.get(`/places/${place.id}`)).body).toEqual(place);
});

it('lists ready-made areas from Daisetsuzan to Yakushima', async () => {
  const { areas } = (await server.http.get('/areas')).body;

  expect(areas.map((area) => area.name)).toEqual(
    expect.arrayContaining(['大雪山・トムラウシ', '屋久島']),
  );
});
