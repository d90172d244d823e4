import { defineRawRoute } from '../../http/defineRoute';
import type { ModuleDefinition } from '../serverModule';
import { sendTile, TILE_RESPONSES, tileParamsSchema } from '../tiles/tileResponse';
import { Footprint } from './footprint.entity';
import { countUsersByCell } from './footprintQueries';
import { renderFootprintTile } from './renderFootprintTile';

export const footprintsModule: ModuleDefinition = {
  entities: [Footprint],
  create: ({ dataSource }) => ({
    routes: [
      defineRawRoute({
        method: 'get',
        path: '/footprints/{z}/{x}/{y}.png',
        summary: 'Get a tile of the tracks of public records',
        auth: 'none',
        request: { params: tileParamsSchema },
        responses: TILE_RESPONSES,
        async handle({ params, response }) {
          const userCounts = await countUsersByCell(dataSource.manager, params);
          // Nothing is cached, so a record that becomes private is gone from the next request.
          sendTile(response, userCounts && (await renderFootprintTile(userCounts)), 'no-cache');
        },
      }),
    ],
  }),
};
