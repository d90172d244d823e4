import { execFileSync } from 'node:child_process';

import { Body, Observer, SearchRiseSet } from 'astronomy-engine';

import { HOUR_MS, MINUTE_MS } from './instant';
import { getJapanDate, getJapanDayDifference, getNextJapanTimeOfDay } from './japanTime';
import { getNextSunset, getSunTimes } from './sun';

const FUJI = { lat: 35.3606, lon: 138.7274 };
const SUMMITS = [
  ['Rishiri', { lat: 45.1786, lon: 141.2419 }],
  ['Fuji', FUJI],
  ['Yakushima', { lat: 30.3361, lon: 130.5042 }],
];
const CASES = SUMMITS.flatMap(([name, coordinate]) =>
  ['2026-06-21', '2026-12-22'].map((date) => ({ name, date, coordinate })),
);

function parseJapanTime(text) {
  return Date.parse(`${text}+09:00`);
}

function findReferenceSunset({ lat, lon }, date) {
  const midnight = new Date(parseJapanTime(`${date}T00:00`));
  return SearchRiseSet(Body.Sun, new Observer(lat, lon, 0), -1, midnight, 1).date.getTime();
}

describe('Japan time', () => {
  it('changes date at 15:00 UTC', () => {
    expect(getJapanDate(Date.parse('2026-08-01T14:59:59Z'))).toBe('2026-08-01');
    expect(getJapanDate(Date.parse('2026-08-01T15:00:00Z'))).toBe('2026-08-02');
  });

  it('counts midnights between two instants', () => {
    const from = parseJapanTime('2026-08-01T23:00');

    expect(getJapanDayDifference(from, from + 2 * HOUR_MS)).toBe(1);
    expect(getJapanDayDifference(from, from - 22 * HOUR_MS)).toBe(0);
  });

  it.each([
    ['2026-08-01T05:00', '2026-08-01T06:00'],
    ['2026-08-01T06:01', '2026-08-02T06:00'],
  ])('finds the next 06:00 after %s', (earliest, expected) => {
    expect(getNextJapanTimeOfDay(parseJapanTime(earliest), 6 * HOUR_MS)).toBe(
      parseJapanTime(expected),
    );
  });
});

describe('sunset', () => {
  it.each(CASES)(
    'at $name on $date is within 2 min of astronomy-engine all day',
    ({ coordinate, date }) => {
      for (const time of ['00:00', '08:59', '12:00', '23:59']) {
        const { sunsetAt } = getSunTimes(coordinate, parseJapanTime(`${date}T${time}`));

        expect(Math.abs(sunsetAt - findReferenceSunset(coordinate, date))).toBeLessThan(
          2 * MINUTE_MS,
        );
      }
    },
  );

  it.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
    'is the same on a device in %s',
    (timeZone) => {
      const inputs = CASES.map(({ coordinate, date }) => [
        coordinate,
        parseJapanTime(`${date}T05:00`),
      ]);
      // A process reads its time zone once, so the other zone needs its own process.
      const program = `const { getNextSunset } = require(${JSON.stringify(`${__dirname}/sun.ts`)});
      console.log(JSON.stringify(${JSON.stringify(inputs)}.map((input) => getNextSunset(...input))));`;

      const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', program], {
        env: { ...process.env, TZ: timeZone },
      });

      expect(JSON.parse(String(output))).toEqual(inputs.map((input) => getNextSunset(...input)));
    },
  );

  it("is the next day's once the sun has set", () => {
    expect(getJapanDate(getNextSunset(FUJI, parseJapanTime('2026-08-01T21:00')))).toBe(
      '2026-08-02',
    );
  });

  it('is the local evening outside Japan', () => {
    const startAt = Date.parse('2026-08-01T13:00:00-04:00');

    const sunsetAt = getNextSunset({ lat: 44, lon: -71.3 }, startAt);

    expect((sunsetAt - startAt) / HOUR_MS).toBeCloseTo(7.1, 0);
  });

  it('is null during polar day', () => {
    expect(getNextSunset({ lat: 78, lon: 15 }, Date.parse('2026-06-21T12:00:00Z'))).toBeNull();
  });
});
