import { z } from 'zod';

import { defineJsonRoute } from '../../src/http/defineRoute';
import type { Route } from '../../src/http/route';
import type { SimulatedClock } from '../simulatedClock';

const MAX_OFFSET_MS = 100 * 365 * 86_400_000;

const offsetSchema = z.object({ offsetMs: z.number().min(0).max(MAX_OFFSET_MS) });

export function createClockDevRoutes(clock: SimulatedClock): Route[] {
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
      async handle({ body }) {
        await clock.raiseOffset(Math.round(body.offsetMs));
        return { offsetMs: clock.getOffsetMs() };
      },
    }),
  ];
}
