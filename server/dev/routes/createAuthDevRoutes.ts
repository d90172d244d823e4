import { z } from 'zod';

import { defineJsonRoute } from '../../src/http/defineRoute';
import type { Route } from '../../src/http/route';
import { profileUpdateSchema } from '../../src/modules/account/accountSchemas';
import { findOrCreateEmailUser, updateDisplayName } from '../../src/modules/account/userService';
import { emailSchema, signInResultSchema } from '../../src/modules/auth/authSchemas';
import { createSession } from '../../src/modules/auth/sessionService';
import type { DevContext } from '../devContext';
import { DEMO_USER, seedDemoUser } from '../seed/seedDemoUser';

const sessionRequestSchema = z
  .object({ email: emailSchema, ...profileUpdateSchema.shape })
  .partial()
  .default({});

export function createAuthDevRoutes(context: DevContext): Route[] {
  return [
    defineJsonRoute({
      method: 'post',
      path: '/dev/sessions',
      summary: 'Sign in without a code, as the demo user or as the user with the given address',
      auth: 'none',
      request: { body: sessionRequestSchema },
      response: signInResultSchema,
      async handle({ body }) {
        // The demo user may have been deleted through the app since the server started.
        if (!body.email) await seedDemoUser(context);
        const user = await findOrCreateEmailUser(context, body.email ?? DEMO_USER.email);
        if (body.displayName) await updateDisplayName(context, user.id, body.displayName);
        return createSession(context, user.id);
      },
    }),
  ];
}
