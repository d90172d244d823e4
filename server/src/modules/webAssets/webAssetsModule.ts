import { z } from 'zod';

import { defineRawRoute, describeContent } from '../../http/defineRoute';
import type { ModuleDefinition } from '../serverModule';

export const webAssetsModule: ModuleDefinition = {
  entities: [],
  create: ({ config }) => ({
    routes: [
      defineRawRoute({
        method: 'get',
        path: '/assets/{fileName}',
        summary: 'Get a script, stylesheet or icon of the web pages',
        auth: 'none',
        request: { params: z.object({ fileName: z.string().regex(/^\w+\.(css|js|svg)$/) }) },
        responses: { 200: describeContent('*/*', 'The file') },
        handle({ params, response }) {
          // The names stay the same between releases, so a browser revalidates with the ETag.
          response.set('Cache-Control', 'no-cache');
          response.sendFile(params.fileName, { root: config.webAssetsDirectory });
        },
      }),
    ],
  }),
};
