import { mkdtemp, readdir, rm, utimes } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createLogger } from '../../logger';
import { cacheTilesOnDisk } from './cacheTilesOnDisk';

const TILE = { z: 9, x: 1, y: 1 };
const logger = createLogger('silent');
let directory;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'shirube-cache-'));
});

afterEach(() => rm(directory, { recursive: true }));

async function cacheExpiredTile(loadTile) {
  const loadCachedTile = cacheTilesOnDisk(loadTile, { directory, maxBytes: 1e6, logger });
  await loadCachedTile(TILE);
  await utimes(path.join(directory, '9/1/1.png'), 0, 0);
  return loadCachedTile;
}

it('evicts the oldest tiles to stay within maxBytes', async () => {
  const options = { directory, maxBytes: 10_000, logger };
  const loadTile = cacheTilesOnDisk(async () => Buffer.alloc(2000), options);

  for (let y = 0; y < 20; y++) await loadTile({ ...TILE, y });

  const listFiles = () => readdir(path.join(directory, '9/1'));
  await expect.poll(async () => (await listFiles()).length).toBeLessThanOrEqual(5);
  expect(await listFiles()).not.toContain('0.png');
});

it('loads an expired tile again', async () => {
  const loadTile = vi.fn().mockResolvedValueOnce(Buffer.from('old'));
  const loadCachedTile = await cacheExpiredTile(loadTile.mockResolvedValue(Buffer.from('new')));

  expect(String(await loadCachedTile(TILE))).toBe('new');
});

it('serves an expired tile while the source is down', async () => {
  const loadTile = vi.fn().mockResolvedValueOnce(Buffer.from('old'));
  const loadCachedTile = await cacheExpiredTile(loadTile.mockRejectedValue(new Error('down')));

  expect(String(await loadCachedTile(TILE))).toBe('old');
});
