import { expect, it } from 'vitest';

import { parsePlacesCsv } from './parsePlacesCsv';

const HEADER = 'name,reading,kind,lat,lon,elevationM';
const YARIGATAKE = {
  name: '槍ヶ岳',
  reading: 'やりがたけ',
  englishName: null,
  kind: 'summit',
  lat: 36.342,
  lon: 137.6476,
  elevationM: 3180,
};

it.each([
  [
    'tabs and an empty cell',
    'name\tkind\treading\tlat\tlon\televationM\n槍ヶ岳\t\tやりがたけ\t36.342\t137.6476\t3.18E+03',
  ],
  [
    "the columns of GSI's list",
    '連番,山名＜山頂名＞,山名よみ＜山頂名よみ＞,標高値(m),種別,緯度,経度\n1,槍ヶ岳,やりがたけ,3180,標高点,36.342,137.6476',
  ],
  ['English headers', `${HEADER}\n槍ヶ岳,やりがたけ,summit,36.342,137.6476,3180`],
  ['Japanese headers', '名前,かな,緯度,経度,標高\r\n槍ヶ岳,ヤリガタケ,36.342,137.6476,3180\r\n'],
  ['a title and empty rows', `山の一覧\n\n${HEADER}\n,,\n槍ヶ岳,やりがたけ,,36.342,137.6476,3180`],
  ['formatted numbers', `${HEADER}\n槍ヶ岳,やりがたけ,Summit,３６.３４２, 137.6476 ,"3,180"`],
])('reads a file with %s', (_, text) => {
  expect(parsePlacesCsv(text)).toEqual({ places: [YARIGATAKE], errors: [] });
});

it.each([',', '\t', ';'])(
  'keeps the other delimiters as text when cells end at %j',
  (delimiter) => {
    const englishName = delimiter === ',' ? 'Yari; north' : 'Yari, north';
    const rows = [
      ['name', 'lat', 'lon', 'elevationM', 'englishName'],
      ['槍ヶ岳', '36.342', '137.6476', '3180', englishName],
    ];

    const { places } = parsePlacesCsv(rows.map((row) => row.join(delimiter)).join('\n'));

    expect(places[0].englishName).toBe(englishName);
  },
);

it('refuses an unquoted thousands separator before an empty last cell', () => {
  const { places, errors } = parsePlacesCsv('名前,緯度,経度,標高,英語名\n槍ヶ岳,36.3,137.6,3,180,');

  expect([places, errors[0].message]).toEqual([[], 'Expected 5 cells, received 6']);
});

it("rewrites GSI's brackets around a peak's name", () => {
  const { places } = parsePlacesCsv('名前,緯度,経度,標高\n丹沢山<塔ノ岳,35.454,139.163,1491');

  expect(places[0].name).toBe('丹沢山（塔ノ岳）');
});

it.each([
  ['swapped coordinates', '山,,summit,137.6,36.3,100', 'lat "137.6"'],
  ['a missing elevation', '山,,summit,36.3,137.6,', 'elevationM ""'],
  ['an unknown kind', '山,,lake,36.3,137.6,100', 'kind "lake"'],
  ['an unquoted thousands separator', '山,,summit,36.3,137.6,3,180', 'Expected 6 cells'],
])('reports the line of a row with %s and keeps the other rows', (_, row, message) => {
  const result = parsePlacesCsv(`${HEADER}\n\n${row}\n槍ヶ岳,やりがたけ,,36.342,137.6476,3180`);

  expect(result).toEqual({
    places: [YARIGATAKE],
    errors: [{ lineNumber: 3, message: expect.stringContaining(message) }],
  });
});

it('names the required columns when the header lacks one', () => {
  expect(() => parsePlacesCsv('name,lat,lon\n山,36,137')).toThrow('name, lat, lon, elevationM');
});
