import { z } from 'zod';

import type { Context } from '../../context';
import { defineJsonRoute } from '../../http/defineRoute';
import { idParamsSchema } from '../../http/fieldSchemas';
import type { Route } from '../../http/route';
import {
  climbStatusSchema,
  climbUploadSchema,
  MAX_CLIMB_BODY_BYTES,
  openClimbSchema,
} from './climbSchemas';
import { finishClimb, listOpenClimbs, saveClimb } from './climbService';

export function createClimbRoutes(context: Context): Route[] {
  return [
    defineJsonRoute({
      method: 'get',
      path: '/climbs/open',
      summary: "List the user's unfinished climbs, newest first",
      auth: 'required',
      request: {},
      response: z.object({ climbs: z.array(openClimbSchema) }),
      handle: async ({ session }) => ({ climbs: await listOpenClimbs(context, session.userId) }),
    }),
    defineJsonRoute({
      method: 'put',
      path: '/climbs/{id}',
      summary: 'Create or update a climb',
      auth: 'required',
      request: { params: idParamsSchema, body: climbUploadSchema },
      maxBodyBytes: MAX_CLIMB_BODY_BYTES,
      response: climbStatusSchema,
      handle: ({ session, params, body }) =>
        saveClimb(context, { id: params.id, userId: session.userId }, body),
    }),
    defineJsonRoute({
      method: 'post',
      path: '/climbs/{id}/finish',
      summary: "Finish a climb from any of the user's phones",
      auth: 'required',
      request: { params: idParamsSchema },
      response: climbStatusSchema,
      handle: ({ session, params }) =>
        finishClimb(context, { id: params.id, userId: session.userId }),
    }),
  ];
}
