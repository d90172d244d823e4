import { z } from 'zod';

import { defineJsonRoute } from '../../http/defineRoute';
import { idParamsSchema } from '../../http/fieldSchemas';
import { createValidationError } from '../../http/httpError';
import { lockClimbContent } from '../records/lockClimbContent';
import { refreshPublication } from '../records/refreshPublication';
import type { ModuleDefinition } from '../serverModule';
import { TrackPoint } from './trackPoint.entity';
import { insertTrackPoints } from './trackPointQueries';
import { trackPointUploadSchema } from './trackPointSchemas';

/** Over 34 days of continuous logging. */
const MAX_CLIMB_POINT_COUNT = 300_000;

export const trackPointsModule: ModuleDefinition = {
  entities: [TrackPoint],
  create: ({ dataSource }) => ({
    routes: [
      defineJsonRoute({
        method: 'post',
        path: '/climbs/{id}/track-points',
        summary: 'Back up track points; a point whose time is already stored is ignored',
        auth: 'required',
        request: { params: idParamsSchema, body: trackPointUploadSchema },
        maxBodyBytes: 500_000,
        response: z.void(),
        handle: ({ params: { id }, body, session }) =>
          dataSource.transaction(async (manager) => {
            await lockClimbContent(manager, { id, userId: session.userId });
            if ((await insertTrackPoints(manager, id, body.points)) === 0) return;
            const [{ pointCount }] = await manager.query<[{ pointCount: number }]>(
              'SELECT count(*)::int AS "pointCount" FROM track_points WHERE climb_id = $1',
              [id],
            );
            if (pointCount > MAX_CLIMB_POINT_COUNT) {
              throw createValidationError(`A climb holds at most ${MAX_CLIMB_POINT_COUNT} points`);
            }
            await refreshPublication(manager, id);
          }),
      }),
    ],
  }),
};
