import { z } from 'zod';

import type { Context } from '../../context';
import { defineJsonRoute } from '../../http/defineRoute';
import type { Route } from '../../http/route';
import { profileSchema, profileUpdateSchema, sharingSettingsSchema } from './accountSchemas';
import { deleteAccount } from './deleteAccount';
import { resetShareLink, updateSharingSettings } from './sharingSettingsService';
import { getProfile, updateDisplayName } from './userService';

export function createAccountRoutes(context: Context): Route[] {
  return [
    defineJsonRoute({
      method: 'get',
      path: '/account',
      summary: "Get the user's profile",
      auth: 'required',
      request: {},
      response: profileSchema,
      handle: ({ session }) => getProfile(context, session.userId),
    }),
    defineJsonRoute({
      method: 'patch',
      path: '/account',
      summary: 'Change the display name',
      auth: 'required',
      request: { body: profileUpdateSchema },
      response: profileSchema,
      async handle({ session, body }) {
        await updateDisplayName(context, session.userId, body.displayName);
        return getProfile(context, session.userId);
      },
    }),
    defineJsonRoute({
      method: 'delete',
      path: '/account',
      summary: 'Delete the account and all its data, and cancel its open filings',
      auth: 'required',
      request: {},
      response: z.void(),
      handle: ({ session }) => deleteAccount(context, session.userId),
    }),
    defineJsonRoute({
      method: 'put',
      path: '/account/sharing',
      summary: 'Set the sharing switch and interval',
      auth: 'required',
      request: { body: sharingSettingsSchema },
      response: profileSchema,
      async handle({ session, body }) {
        await updateSharingSettings(context, session.userId, body);
        return getProfile(context, session.userId);
      },
    }),
    defineJsonRoute({
      method: 'post',
      path: '/account/sharing/reset-link',
      summary: 'Replace the share link, which ends the old one at once',
      auth: 'required',
      request: {},
      response: profileSchema,
      async handle({ session }) {
        await resetShareLink(context, session.userId);
        return getProfile(context, session.userId);
      },
    }),
  ];
}
