import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../../test/setUpTestServer';
import { createLogger } from '../../logger';
import { createElevationProvider } from '../../providers/elevation/createElevationProvider';
import { createTileProvider } from '../../providers/tiles/createTileProvider';

function createPng([r, g, b]) {
  return sharp({ create: { width: 256, height: 256, channels: 3, background: { r, g, b } } })
    .png()
    .toBuffer();
}

const MAP_PNG = await createPng([200, 220, 180]);

let requestedPaths;
let respond;
const gsiMock = createServer((request, response) => {
  requestedPaths.push(request.url);
  respond(response);
});
await once(gsiMock.listen(0, '127.0.0.1'), 'listening');

const tileCacheDirectory = await mkdtemp(path.join(tmpdir(), 'shirube-tiles-'));
const environment = {
  GSI_URL: `http://127.0.0.1:${gsiMock.address().port}`,
  GSI_CONCURRENCY: '2',
  GSI_TIMEOUT_MS: '1000',
};
const dependencies = {
  config: { tileCacheDirectory, tileCacheMaxBytes: 1e9 },
  logger: createLogger('silent'),
};
const server = await setUpTestServer({
  providers: {
    tiles: createTileProvider(environment, dependencies),
    elevation: createElevationProvider(environment, dependencies),
  },
});

beforeEach(() => {
  requestedPaths = [];
  respond = (response) => response.end(MAP_PNG);
});

afterAll(async () => {
  gsiMock.closeAllConnections();
  gsiMock.close();
  await rm(tileCacheDirectory, { recursive: true });
});

async function isTransparent(png) {
  return (await sharp(png).stats()).channels[3].max === 0;
}

describe('GET /tiles', () => {
  it('calls GSI once for simultaneous and repeated requests', async () => {
    await Promise.all([1, 2, 3].map(() => server.http.get('/tiles/14/14456/6415.png')));
    const response = await server.http.get('/tiles/14/14456/6415.png');

    expect(response.body).toEqual(MAP_PNG);
    expect(requestedPaths).toEqual(['/std/14/14456/6415.png']);
  });

  it('limits concurrent requests to GSI', async () => {
    let activeCount = 0;
    let maxActiveCount = 0;
    respond = async (response) => {
      maxActiveCount = Math.max(maxActiveCount, ++activeCount);
      await delay(20);
      activeCount--;
      response.end(MAP_PNG);
    };

    await Promise.all([1, 2, 3, 4, 5].map((y) => server.http.get(`/tiles/14/14400/640${y}.png`)));

    expect(requestedPaths).toHaveLength(5);
    expect(maxActiveCount).toBeLessThanOrEqual(2);
  });

  it('serves and caches a transparent tile where GSI has none', async () => {
    respond = (response) => response.writeHead(404).end('<Error/>');

    await server.http.get('/tiles/14/14457/6415.png');
    const response = await server.http.get('/tiles/14/14457/6415.png');

    expect(await isTransparent(response.body)).toBe(true);
    expect(requestedPaths).toHaveLength(1);
  });

  it.each([
    ['a truncated tile', 14460, (response) => response.end(MAP_PNG.subarray(0, -20))],
    ['a server error', 14461, (response) => response.writeHead(500).end()],
    ['a timeout', 14462, () => {}],
  ])('answers 503 for %s and caches nothing', async (_, x, respondWithFailure) => {
    respond = respondWithFailure;
    const failure = await server.http.get(`/tiles/14/${x}/6415.png`);
    respond = (response) => response.end(MAP_PNG);
    const retry = await server.http.get(`/tiles/14/${x}/6415.png`);

    expect([failure.status, failure.body.code]).toEqual([503, 'tiles_unavailable']);
    expect(retry.body).toEqual(MAP_PNG);
  });

  it('does not call GSI for a tile outside Japan', async () => {
    const response = await server.http.get('/tiles/10/530/360.png');

    expect(await isTransparent(response.body)).toBe(true);
    expect(requestedPaths).toEqual([]);
  });

  it.each(['8/225/100', '17/1/1', '14/-1/1', '14/1.5/1'])('refuses %s', async (tile) => {
    expect((await server.http.get(`/tiles/${tile}.png`)).status).toBe(400);
  });

  it("gives the source's credit", async () => {
    expect((await server.http.get('/tiles/source')).body.credit.text).toBe('地理院タイル');
  });
});

describe('POST /elevations', () => {
  it.each([
    [[0x04, 0xda, 0x30], 3180, 36.1],
    [[0xff, 0xfe, 0x70], -4, 36.2],
    [[0x80, 0x00, 0x00], null, 36.3],
  ])('decodes the pixel %j as %s', async (color, elevationM, lat) => {
    const png = await createPng(color);
    respond = (response) => response.end(png);
    const coordinates = [
      { lat, lon: 137.6 },
      { lat: 47, lon: 11 },
      { lat, lon: 137.6001 },
    ];

    const response = await server.http.post('/elevations').send({ coordinates });

    expect(response.body.elevationsM).toEqual([elevationM, null, elevationM]);
    expect(requestedPaths).toHaveLength(1);
  });

  it('refuses coordinates spread over too many tiles without calling GSI', async () => {
    const coordinates = Array.from({ length: 300 }, (_, index) => ({
      lat: 36,
      lon: 130 + index * 0.03,
    }));

    const response = await server.http.post('/elevations').send({ coordinates });

    expect(response.body.message).toContain('at most 256 elevation tiles');
    expect(requestedPaths).toEqual([]);
  });
});
