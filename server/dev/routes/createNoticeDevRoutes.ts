import { z } from 'zod';

import { defineJsonRoute } from '../../src/http/defineRoute';
import { idParamsSchema } from '../../src/http/fieldSchemas';
import { createNotFoundError } from '../../src/http/httpError';
import type { Route } from '../../src/http/route';
import type { DevContext } from '../devContext';
import { FAKE_NOTICE_MODES } from '../fakes/createFakeNoticeProvider';

export function createNoticeDevRoutes({ fakes }: DevContext): Route[] {
  return [
    defineJsonRoute({
      method: 'put',
      path: '/dev/notice/mode',
      summary: 'Set how the fake notification system answers one linked account',
      auth: 'none',
      request: { body: z.object({ email: z.email(), mode: z.enum(FAKE_NOTICE_MODES) }) },
      response: z.void(),
      handle: async ({ body }) => fakes.notice.setMode(body.email, body.mode),
    }),
    defineJsonRoute({
      method: 'get',
      path: '/dev/notice/filings/{id}',
      summary: 'Get what the fake notification system holds for a plan',
      auth: 'none',
      request: { params: idParamsSchema },
      response: z.object({ state: z.string(), filing: z.unknown() }),
      async handle({ params }) {
        const stored = fakes.notice.filings.get(params.id);
        if (!stored) throw createNotFoundError('Filing');
        return stored;
      },
    }),
  ];
}
