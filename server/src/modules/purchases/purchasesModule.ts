import { z } from 'zod';

import { defineJsonRoute } from '../../http/defineRoute';
import { createTextSchema } from '../../http/fieldSchemas';
import type { ModuleDefinition } from '../serverModule';
import { entitlementsSchema, getEntitlements } from './entitlements';
import { Purchase } from './purchase.entity';
import { redeemReceipt } from './redeemReceipt';

const MAX_RECEIPT_LENGTH = 50_000;

export const purchasesModule: ModuleDefinition = {
  entities: [Purchase],
  create: (context) => ({
    routes: [
      defineJsonRoute({
        method: 'get',
        path: '/entitlements',
        summary: "Get the user's purchases and weather membership",
        auth: 'required',
        request: {},
        response: entitlementsSchema,
        handle: ({ session }) => getEntitlements(context, session.userId),
      }),
      defineJsonRoute({
        method: 'post',
        path: '/purchases',
        summary: 'Verify a store receipt and record its entitlement',
        auth: 'required',
        request: { body: z.object({ receipt: createTextSchema(MAX_RECEIPT_LENGTH).min(1) }) },
        response: entitlementsSchema,
        async handle({ session, body }) {
          await redeemReceipt(context, session.userId, body.receipt);
          return getEntitlements(context, session.userId);
        },
      }),
    ],
  }),
};
