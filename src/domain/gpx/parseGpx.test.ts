import { convert, stringToCode } from 'encoding-japanese';
import fc from 'fast-check';

import { buildGpx, buildGpxDocument, buildGpxPoint } from '../../../test/builders/buildGpx';
import { buildCoordinate } from '../../../test/builders/buildRoute';
import { GpxError } from './gpxError';
import { parseGpx } from './parseGpx';

function parseText(text) {
  return parseGpx(Buffer.from(text));
}

function getErrorCode(content) {
  try {
    parseGpx(Buffer.from(content));
    return null;
  } catch (error) {
    if (!(error instanceof GpxError)) throw error;
    return error.code;
  }
}

/** Returns an element for each of `distancesM` north of the test origin. */
function buildPoints(tag, distancesM) {
  return distancesM.map((northM) => buildGpxPoint(tag, buildCoordinate(0, northM))).join('');
}

function buildTrack(...segments) {
  return `<trk>${segments.map((segment) => `<trkseg>${buildPoints('trkpt', segment)}</trkseg>`).join('')}</trk>`;
}

function parseFirstPoint(children) {
  const points = `<trkpt lat="36" lon="138">${children}</trkpt><trkpt lat="36.1" lon="138"/>`;
  return parseText(buildGpxDocument(`<trk><trkseg>${points}</trkseg></trk>`)).points[0];
}

describe('the path', () => {
  const route = `<rte>${buildPoints('rtept', [0, 100, 200])}</rte>`;
  const waypoints = buildPoints('wpt', [0, 100, 200, 300]);

  it.each([
    ['trk', waypoints + route + buildTrack([0, 100]), 2],
    ['rte when trk has no two distinct points', waypoints + route + buildTrack([0, 0]), 3],
    ['wpt when there is nothing else', `${waypoints}<rte/><trk><trkseg/></trk>`, 4],
  ])('comes from %s', (_, body, pointCount) => {
    expect(parseText(buildGpxDocument(body)).points).toHaveLength(pointCount);
  });

  it('joins segments in order, and marks a join of over 500 m as untraced', () => {
    const body = buildTrack([0, 900], [], [1300]) + buildTrack([1900, 2000]);

    const { points } = parseText(buildGpxDocument(body));

    expect(points.map((point) => point.isUntracedFromPrev ?? false)).toEqual([
      false,
      false,
      false,
      true,
      false,
    ]);
  });

  it('is read through namespace prefixes', () => {
    const text = buildGpx().replace(/<(\/?)(?=[a-z])/g, '<$1g:');

    expect(parseText(text)).toEqual(parseText(buildGpx()));
  });
});

describe('a point', () => {
  it.each([
    ['<ele> 1500.5 </ele>', 1500.5],
    ['<ele>0</ele>', 0],
    ['<ele unit="m">12</ele>', 12],
    ['<ele/>', null],
    ['<ele>-1.000000</ele>', null],
    ['<ele>-9999</ele>', null],
    ['<extensions><ele>5</ele></extensions>', null],
    ['<extensions><x:ele>5</x:ele></extensions><ele>7</ele>', 7],
    ['<!-- <ele>5</ele> --><ele>7</ele>', 7],
    ['<ele><![CDATA[7]]></ele>', 7],
    ['<elevation>5</elevation>', null],
  ])('with %s has the elevation %s', (children, elevationM) => {
    expect(parseFirstPoint(children).elevationM).toBe(elevationM);
  });

  it.each([
    ['2026-08-01T06:00:00+09:00', Date.UTC(2026, 6, 31, 21)],
    ['2026-08-01T06:00:00.250000', Date.UTC(2026, 7, 1, 6, 0, 0, 250)],
    ['morning', null],
  ])('with the time %s is at %s', (time, at) => {
    expect(parseFirstPoint(`<time>${time}</time>`).at).toBe(at);
  });
});

describe('names', () => {
  it.each([
    ['007', '007'],
    ['&#39376;ヶ岳 &amp; &#x69CD;', '駐ヶ岳 & 槍'],
    ['<![CDATA[A <b> & C]]>', 'A <b> & C'],
    [' ', null],
  ])('reads %s', (xmlName, name) => {
    expect(parseText(buildGpx({ name: xmlName })).name).toBe(name);
  });

  it("prefers the file's own name to its track's", () => {
    const text = buildGpx().replace('<trk>', '<metadata><name>Yari</name></metadata><trk>');

    expect(parseText(text).name).toBe('Yari');
  });

  it('decodes thousands of character references', () => {
    const waypoints = Array(1500).fill({ ...buildCoordinate(), name: '&#39376;&amp;' });

    expect(parseText(buildGpx({ waypoints })).waypoints.at(-1).name).toBe('駐&');
  });

  it('leaves generated names out of the waypoints', () => {
    const names = [
      '001',
      '#012',
      'No. 5',
      'AM0004',
      'WPT 12',
      '2114m三角点',
      '5合目',
      'Camp 2',
      'K2',
    ];
    const waypoints = names.map((name) => ({ ...buildCoordinate(), name }));

    const gpx = parseText(buildGpx({ waypoints }));

    expect(gpx.waypoints.map(({ name }) => name)).toEqual(['2114m三角点', '5合目', 'Camp 2', 'K2']);
  });

  const text = buildGpx({ name: '槍ヶ岳' });

  it.each([
    ['UTF-8 with a BOM', Buffer.from(`\uFEFF${text}`)],
    ['UTF-16LE', Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${text}`, 'utf16le').swap16()],
    ['Shift_JIS', Buffer.from(convert(stringToCode(text), { from: 'UNICODE', to: 'SJIS' }))],
  ])('are decoded from %s', (_, bytes) => {
    expect(parseGpx(bytes).name).toBe('槍ヶ岳');
  });
});

describe('exporter quirks', () => {
  it('reads decimal commas as decimal points', () => {
    const text = buildGpxDocument(buildTrack([0, 100, 200]));
    const commaText = text.replace(/(lat="\d+|lon="\d+)\./g, '$1,');

    expect(parseText(commaText)).toEqual(parseText(text));
  });

  it.each([
    ['1500,5', 1500.5],
    ['1,500', null],
  ])('reads the elevation %s as %s', (text, elevationM) => {
    expect(parseFirstPoint(`<ele>${text}</ele>`).elevationM).toBe(elevationM);
  });

  it('leaves out a point at 0, 0', () => {
    const text = buildGpxDocument(buildTrack([0, 100, 200]));
    const zeroText = text.replace('<trkseg>', '<trkseg><trkpt lat="0.0" lon="0.0"/>');

    expect(parseText(zeroText)).toEqual(parseText(text));
  });

  it('ignores blank lines before the XML declaration', () => {
    expect(parseText(`\r\n\n${buildGpx()}`)).toEqual(parseText(buildGpx()));
  });
});

describe('a point far off the path', () => {
  const points = Array.from({ length: 9 }, (_, index) => buildCoordinate(0, 30 * index));
  const timedPoints = points.map((point, index) => ({ ...point, at: 1e12 + index * 30_000 }));
  const moveNorth = (path, index, offsetDeg) =>
    path.with(index, { ...path[index], lat: path[index].lat + offsetDeg });
  const buildRouteFile = (path) =>
    buildGpxDocument(`<rte>${path.map((point) => buildGpxPoint('rtept', point)).join('')}</rte>`);

  it.each([
    [0, 1],
    [1, 1],
    [4, 0.01],
    [8, -10],
  ])('is left out of a recording, at index %d and %d degrees away', (index, offsetDeg) => {
    const text = buildGpx({ points: moveNorth(timedPoints, index, offsetDeg) });

    expect(parseText(text)).toEqual(
      parseText(buildGpx({ points: timedPoints.toSpliced(index, 1) })),
    );
  });

  it.each([
    ['a route', buildRouteFile(moveNorth(timedPoints, 4, 1))],
    ['a track without times', buildGpx({ points: moveNorth(points, 4, 1) })],
  ])('is named in the refusal of %s', (_, text) => {
    expect(() => parseText(text)).toThrow(/far from the points beside it: lat 37\.251/);
  });

  it.each([
    ['a straight spur to a summit', [0, 200, 5000, 200, 0]],
    ['an out-and-back of three points', [0, 9000, 0]],
    ['a gap between two parts', [0, 30, 60, 50_000, 50_030, 50_060]],
  ])('is not found in %s', (_, distancesM) => {
    const text = buildGpxDocument(`<rte>${buildPoints('rtept', distancesM)}</rte>`);

    expect(parseText(text).points).toHaveLength(distancesM.length);
  });
});

describe('refusals', () => {
  it.each([
    ['an empty file', ''],
    ['text', 'Kamikochi to Yarigatake'],
    ['another format', '<kml><Document/></kml>'],
    ['a missing closing tag', buildGpx().replace('</trkpt>', '')],
    ['a stray closing tag', buildGpx().replace('</trkpt>', '</trkpt></trkpt>')],
  ])('finds %s unreadable', (_, text) => {
    expect(getErrorCode(text)).toBe('unreadable');
  });

  it.each([
    ['a latitude out of range', buildGpx().replace('lat="36.25', 'lat="136.25')],
    ['a point without a longitude', buildGpx().replace(/ lon="[^"]*"/, '')],
  ])('names the coordinate as the cause for %s', (_, text) => {
    expect(getErrorCode(text)).toBe('invalidCoordinate');
  });

  it('finds a file that was cut anywhere unreadable', () => {
    const text = buildGpxDocument(buildTrack([0, 100, 200])).trim();

    for (let length = 0; length < text.length; length++) {
      expect(getErrorCode(text.slice(0, length))).toBe('unreadable');
    }
  });

  it.each(['', buildTrack([0]), buildTrack([0, 0])])('needs two distinct points', (body) => {
    expect(getErrorCode(buildGpxDocument(body))).toBe('tooFewPoints');
  });

  it.each([
    [20_000, null],
    [20_001, 'tooManyPoints'],
  ])('answers %d points with %s', (pointCount, code) => {
    const distancesM = Array.from({ length: pointCount }, (_, index) => index);

    expect(getErrorCode(buildGpxDocument(buildTrack(distancesM)))).toBe(code);
  });

  it('refuses a file over 30 MB', () => {
    expect(getErrorCode(new Uint8Array(30 * 1024 * 1024 + 1))).toBe('tooLarge');
  });

  it('throws only a GpxError, whatever is spliced into a file', () => {
    const bytes = Buffer.from(buildGpxDocument(buildTrack([0, 100, 200])));
    const insertions = fc.oneof(
      fc.uint8Array(),
      fc.string().map((text) => Buffer.from(text)),
    );

    fc.assert(
      fc.property(fc.nat(bytes.length), insertions, (index, insertion) => {
        const content = Buffer.concat([bytes.subarray(0, index), insertion, bytes.subarray(index)]);

        expect([null, 'unreadable', 'invalidCoordinate', 'outlierPoint', 'tooFewPoints']).toContain(
          getErrorCode(content),
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
