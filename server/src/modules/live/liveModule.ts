import { defineJsonRoute } from '../../http/defineRoute';
import { MAX_CLIMB_BODY_BYTES } from '../climbs/climbSchemas';
import type { ModuleDefinition } from '../serverModule';
import { LivePosition } from './livePosition.entity';
import { liveResultSchema, liveUpdateSchema } from './liveSchemas';
import { applyLiveUpdate } from './liveService';
import { SharedClimb } from './sharedClimb.entity';

export const liveModule: ModuleDefinition = {
  entities: [SharedClimb, LivePosition],
  create: (context) => ({
    routes: [
      defineJsonRoute({
        method: 'put',
        path: '/live',
        summary: 'Share the newest position, with the track before it and any change of the climb',
        auth: 'required',
        request: { body: liveUpdateSchema },
        maxBodyBytes: MAX_CLIMB_BODY_BYTES,
        response: liveResultSchema,
        handle: ({ session, body }) => applyLiveUpdate(context, session.userId, body),
      }),
    ],
  }),
};
