import { z } from 'zod';

import type { Context } from '../../context';
import { defineJsonRoute } from '../../http/defineRoute';
import type { Route } from '../../http/route';
import { findOrCreateEmailUser } from '../account/userService';
import { findOrCreateAppleUser } from './appleSignInService';
import {
  appleCredentialSchema,
  codeRequestSchema,
  codeVerificationSchema,
  signInResultSchema,
} from './authSchemas';
import { redeemSignInCode, sendSignInCode } from './emailCodeService';
import { consumeRateLimit } from './rateLimits';
import { createSession, revokeSession } from './sessionService';

export function createAuthRoutes(context: Context): Route[] {
  return [
    defineJsonRoute({
      method: 'post',
      path: '/auth/email/request',
      summary: 'Send a 6-digit sign-in code by e-mail',
      auth: 'none',
      request: { body: codeRequestSchema },
      response: z.void(),
      async handle({ body, request }) {
        await consumeRateLimit(context, 'codesPerIp', request.ip ?? '');
        await consumeRateLimit(context, 'codesPerEmail', body.email);
        await consumeRateLimit(context, 'dailyCodesPerEmail', body.email);
        await sendSignInCode(context, body.email, body.language ?? 'ja');
      },
    }),
    defineJsonRoute({
      method: 'post',
      path: '/auth/email/verify',
      summary: 'Exchange a code for a session, creating the account at its first sign-in',
      auth: 'none',
      request: { body: codeVerificationSchema },
      response: signInResultSchema,
      async handle({ body, request }) {
        await consumeRateLimit(context, 'signInsPerIp', request.ip ?? '');
        await redeemSignInCode(context, body.email, body.code);
        const user = await findOrCreateEmailUser(context, body.email);
        return createSession(context, user.id);
      },
    }),
    defineJsonRoute({
      method: 'post',
      path: '/auth/apple',
      summary: 'Exchange a Sign in with Apple credential for a session',
      auth: 'none',
      request: { body: appleCredentialSchema },
      response: signInResultSchema,
      async handle({ body, request }) {
        await consumeRateLimit(context, 'signInsPerIp', request.ip ?? '');
        const user = await findOrCreateAppleUser(context, body);
        return createSession(context, user.id);
      },
    }),
    defineJsonRoute({
      method: 'post',
      path: '/auth/sign-out',
      summary: "Revoke the request's session",
      auth: 'required',
      request: {},
      response: z.void(),
      handle: ({ session }) => revokeSession(context, session),
    }),
  ];
}
