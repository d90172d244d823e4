import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import path from 'node:path';

import pLimit from 'p-limit';
import { z } from 'zod';

import type { Clock } from '../src/clock';

const DAY_MS = 86_400_000;
/** 05:00 in Japan, as a time of day in UTC. */
const DEMO_START_TIME_OF_DAY_MS = 20 * 3_600_000;

export interface SimulatedClock extends Clock {
  /** Simulated time minus system time. It never decreases. */
  getOffsetMs(): number;
  /** Has no effect when `offsetMs` is below the current offset. */
  raiseOffset(offsetMs: number): Promise<void>;
}

/** Reads the offset stored at `filePath`. Without one, the clock starts at the next 05:00 in Japan. */
export async function loadSimulatedClock(filePath: string): Promise<SimulatedClock> {
  const serializeWrite = pLimit(1);
  let currentOffsetMs = 0;

  async function raiseOffset(offsetMs: number): Promise<void> {
    currentOffsetMs = Math.max(currentOffsetMs, offsetMs);
    await serializeWrite(async () => {
      await writeFile(`${filePath}.tmp`, String(currentOffsetMs));
      await rename(`${filePath}.tmp`, filePath);
    });
  }

  await mkdir(path.dirname(filePath), { recursive: true });
  await raiseOffset(
    existsSync(filePath)
      ? z.coerce.number().parse(await readFile(filePath, 'utf8'))
      : getOffsetToMorningMs(Date.now()),
  );
  return {
    now: () => new Date(Date.now() + currentOffsetMs),
    getOffsetMs: () => currentOffsetMs,
    raiseOffset,
  };
}

/** Returns the time from `instantMs` to the next 05:00 in Japan. */
export function getOffsetToMorningMs(instantMs: number): number {
  return (DEMO_START_TIME_OF_DAY_MS - (instantMs % DAY_MS) + DAY_MS) % DAY_MS;
}
