import { z } from 'zod';

import type { Context } from '../../context';
import { defineJsonRoute } from '../../http/defineRoute';
import { createTextSchema, idParamsSchema, instantSchema } from '../../http/fieldSchemas';
import type { Route } from '../../http/route';
import { emailSchema } from '../auth/authSchemas';
import { planNoticeSchema } from '../plans/planSchemas';
import type { ModuleDefinition } from '../serverModule';
import { forwardWaitingDescentReports, reportDescent } from './descentService';
import { filePlan } from './filingService';
import { NoticeAccount } from './noticeAccount.entity';
import { linkNoticeAccount, unlinkNoticeAccount } from './noticeAccountService';

const DESCENT_RETRY_INTERVAL_MS = 60_000;

const credentialsSchema = z.object({
  email: emailSchema,
  password: createTextSchema(200).min(1),
});

function createNoticeRoutes(context: Context): Route[] {
  return [
    defineJsonRoute({
      method: 'put',
      path: '/notice-account',
      summary: 'Link an account of the notification system; the password is not stored',
      auth: 'required',
      request: { body: credentialsSchema },
      response: z.void(),
      handle: ({ session, body }) => linkNoticeAccount(context, session.userId, body),
    }),
    defineJsonRoute({
      method: 'delete',
      path: '/notice-account',
      summary: 'Unlink the account of the notification system',
      auth: 'required',
      request: {},
      response: z.void(),
      handle: ({ session }) => unlinkNoticeAccount(context, session.userId),
    }),
    defineJsonRoute({
      method: 'post',
      path: '/plans/{id}/notice',
      summary: "File a plan's backup or update its filing; a refusal sets noticeRefusalReason",
      auth: 'required',
      request: { params: idParamsSchema },
      response: planNoticeSchema,
      handle: ({ session, params }) => filePlan(context, { id: params.id, userId: session.userId }),
    }),
    defineJsonRoute({
      method: 'post',
      path: '/plans/{id}/descent',
      summary: 'Report the descent for a filed plan',
      auth: 'required',
      request: {
        params: idParamsSchema,
        body: z.object({ descendedAt: instantSchema.optional() }).default({}),
      },
      response: planNoticeSchema,
      handle: ({ session, params, body }) =>
        reportDescent(context, { id: params.id, userId: session.userId }, body.descendedAt),
    }),
  ];
}

export const noticesModule: ModuleDefinition = {
  entities: [NoticeAccount],
  create: (context) => ({
    routes: createNoticeRoutes(context),
    jobs: [
      {
        name: 'forwardWaitingDescentReports',
        intervalMs: DESCENT_RETRY_INTERVAL_MS,
        run: () => forwardWaitingDescentReports(context),
      },
    ],
  }),
};
