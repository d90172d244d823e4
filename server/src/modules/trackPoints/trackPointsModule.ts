import { z } from 'zod';

import { defineJsonRoute } from '../../http/defineRoute';
import { idParamsSchema } from '../../http/fieldSchemas';
import type { ModuleDefinition } from '../serverModule';
import { TrackPoint } from './trackPoint.entity';
import { trackPointSchema, trackPointUploadSchema } from './trackPointSchemas';
import { getOwnTrack, saveTrackPoints } from './trackPointService';

export const trackPointsModule: ModuleDefinition = {
  entities: [TrackPoint],
  create: (context) => ({
    routes: [
      defineJsonRoute({
        method: 'post',
        path: '/climbs/{id}/track-points',
        summary: 'Back up track points; a point whose time is already stored is ignored',
        auth: 'required',
        request: { params: idParamsSchema, body: trackPointUploadSchema },
        maxBodyBytes: 500_000,
        response: z.void(),
        handle: ({ params: { id }, body, session: { userId } }) =>
          saveTrackPoints(context, { id, userId }, body.points),
      }),
      defineJsonRoute({
        method: 'get',
        path: '/climbs/{id}/track-points',
        summary: "Get the backed-up track of one of the user's climbs, oldest first",
        auth: 'required',
        request: { params: idParamsSchema },
        response: z.object({ points: z.array(trackPointSchema) }),
        handle: async ({ params: { id }, session: { userId } }) => ({
          points: await getOwnTrack(context, { id, userId }),
        }),
      }),
    ],
  }),
};
