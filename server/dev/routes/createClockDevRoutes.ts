import { z } from 'zod';

import { defineJsonRoute } from '../../src/http/defineRoute';
import type { Route } from '../../src/http/route';
import { getOffsetToMorningMs, type SimulatedClock } from '../simulatedClock';

const MAX_OFFSET_MS = 100 * 365 * 86_400_000;

const offsetSchema = z.object({ offsetMs: z.number().min(0).max(MAX_OFFSET_MS) });

export function createClockDevRoutes(clock: SimulatedClock): Route[] {
  async function raiseOffset(offsetMs: number) {
    await clock.raiseOffset(Math.round(offsetMs));
    return { offsetMs: clock.getOffsetMs() };
  }

  return [
    defineJsonRoute({
      method: 'get',
      path: '/dev/clock',
      summary: 'Get the offset of simulated time from system time',
      auth: 'none',
      request: {},
      response: offsetSchema,
      handle: async () => ({ offsetMs: clock.getOffsetMs() }),
    }),
    defineJsonRoute({
      method: 'put',
      path: '/dev/clock',
      summary: 'Raise the offset of simulated time; a lower offset is ignored',
      auth: 'none',
      request: { body: offsetSchema },
      response: offsetSchema,
      handle: ({ body }) => raiseOffset(body.offsetMs),
    }),
    defineJsonRoute({
      method: 'post',
      path: '/dev/clock/morning',
      summary: 'Advance simulated time to the next 05:00 in Japan',
      auth: 'none',
      request: {},
      response: offsetSchema,
      handle: () => raiseOffset(clock.getOffsetMs() + getOffsetToMorningMs(clock.now().getTime())),
    }),
  ];
}
