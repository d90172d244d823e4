import { z } from 'zod';

import type { Context } from '../../context';
import { defineJsonRoute } from '../../http/defineRoute';
import { idParamsSchema } from '../../http/fieldSchemas';
import type { Route } from '../../http/route';
import { updateSharingSettings } from '../account/sharingSettingsService';
import type { ModuleDefinition } from '../serverModule';
import { DeletedPlan } from './deletedPlan.entity';
import { Plan } from './plan.entity';
import { getPlanIndex, getPlanWithRoute } from './planQueries';
import {
  MAX_PLAN_BODY_BYTES,
  planBackupSchema,
  planIndexSchema,
  planNoticeSchema,
  planUploadQuerySchema,
  planUploadSchema,
} from './planSchemas';
import { deletePlan, savePlan } from './planService';

function createPlanRoutes(context: Context): Route[] {
  return [
    defineJsonRoute({
      method: 'get',
      path: '/plans',
      summary: "List the version and notice of each of the user's plans, and the deleted plans",
      auth: 'required',
      request: {},
      response: planIndexSchema,
      handle: ({ session }) => getPlanIndex(context.dataSource.manager, session.userId),
    }),
    defineJsonRoute({
      method: 'get',
      path: '/plans/{id}',
      summary: "Get a plan's backup",
      auth: 'required',
      request: { params: idParamsSchema },
      response: planBackupSchema,
      handle: ({ session, params }) =>
        getPlanWithRoute(context.dataSource.manager, { id: params.id, userId: session.userId }),
    }),
    defineJsonRoute({
      method: 'put',
      path: '/plans/{id}',
      summary: 'Back up a plan; a version with an earlier editedAt is ignored',
      auth: 'required',
      request: { params: idParamsSchema, query: planUploadQuerySchema, body: planUploadSchema },
      maxBodyBytes: MAX_PLAN_BODY_BYTES,
      response: planNoticeSchema,
      async handle({ session: { userId }, params, query, body }) {
        if (query.sharingOffAt) {
          const settings = { shareEnabled: false, changedAt: query.sharingOffAt };
          await updateSharingSettings(context, userId, settings);
        }
        return savePlan(context, { id: params.id, userId }, body);
      },
    }),
    defineJsonRoute({
      method: 'delete',
      path: '/plans/{id}',
      summary: 'Delete a plan for good, and cancel its filing',
      auth: 'required',
      request: { params: idParamsSchema },
      response: z.void(),
      handle: ({ session, params }) =>
        deletePlan(context, { id: params.id, userId: session.userId }),
    }),
  ];
}

export const plansModule: ModuleDefinition = {
  entities: [Plan, DeletedPlan],
  create: (context) => ({ routes: createPlanRoutes(context) }),
};
