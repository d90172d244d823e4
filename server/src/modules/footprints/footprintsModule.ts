import { defineRawRoute } from '../../http/defineRoute';
import type { ModuleDefinition } from '../serverModule';
import { sendTile, TILE_RESPONSES, tileParamsSchema } from '../tiles/tileResponse';

export const footprintsModule: ModuleDefinition = {
  entities: [],
  create: () => ({
    routes: [
      defineRawRoute({
        method: 'get',
        path: '/footprints/{z}/{x}/{y}.png',
        summary: 'Get a tile of the tracks of public records',
        auth: 'none',
        request: { params: tileParamsSchema },
        responses: TILE_RESPONSES,
        handle: ({ response }) => sendTile(response, null, 'no-cache'),
      }),
    ],
  }),
};
