import { z } from 'zod';

import { defineJsonRoute } from '../../http/defineRoute';
import type { ModuleDefinition } from '../serverModule';

export const healthModule: ModuleDefinition = {
  entities: [],
  create: ({ dataSource }) => ({
    routes: [
      defineJsonRoute({
        method: 'get',
        path: '/health',
        summary: 'Check that the server and its database answer',
        auth: 'none',
        request: {},
        response: z.object({ status: z.literal('ok') }),
        async handle() {
          await dataSource.query('SELECT 1');
          return { status: 'ok' as const };
        },
      }),
    ],
  }),
};
