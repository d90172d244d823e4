import { z } from 'zod';

import { renderWatcherDocument } from '../../../web/watcher/renderWatcherDocument';
import type { Context } from '../../context';
import { defineRawRoute, describeContent } from '../../http/defineRoute';
import { createNotFoundError } from '../../http/httpError';
import { readLanguage } from '../../http/readLanguage';
import type { Route } from '../../http/route';
import { User } from '../account/user.entity';
import type { ShareHub } from './createShareHub';
import { limitGeometry } from './limitGeometry';
import { loadShareView } from './loadShareView';
import { shareSnapshotSchema, type WatchedClimb } from './shareSchemas';

/** Keeps the document small on a slow connection. The event stream then brings the full lines. */
const MAX_DOCUMENT_POINT_COUNT = 80;

const TOKEN_PATTERN = /^[\w-]{1,64}$/;

const PRIVATE_PAGE_HEADERS = { 'X-Robots-Tag': 'noindex, nofollow' };

/** Any text is accepted, so that a mistyped link gets the same page as an idle one. */
const paramsSchema = z.object({ token: z.string() });

export function createShareRoutes(context: Context, hub: ShareHub): Route[] {
  async function findUserId(shareToken: string): Promise<string | null> {
    if (!TOKEN_PATTERN.test(shareToken)) return null;
    const options = { select: { id: true }, where: { shareToken } };
    return (await context.dataSource.manager.findOne(User, options))?.id ?? null;
  }

  async function findClimb(token: string): Promise<WatchedClimb | null> {
    const userId = await findUserId(token);
    const view = userId === null ? null : await loadShareView(context, userId);
    return view?.shareToken === token ? view.climb : null;
  }

  return [
    defineRawRoute({
      method: 'get',
      path: '/share/{token}',
      summary: 'Get the watcher page, or by Accept its data, which is 404 while nothing is shared',
      auth: 'none',
      request: { params: paramsSchema },
      responses: {
        200: {
          description: 'The shared climb',
          content: {
            'application/json': { schema: shareSnapshotSchema },
            'text/html': { schema: { type: 'string' } },
          },
        },
      },
      async handle({ params, request, response }) {
        response.set(PRIVATE_PAGE_HEADERS).vary('Accept').vary('Accept-Language');
        const climb = await findClimb(params.token);
        const serverTime = context.clock.now().toISOString();

        if (request.accepts('html', 'json') === 'json') {
          if (!climb) throw createNotFoundError('Shared climb');
          response.json({ serverTime, climb });
        } else {
          const snapshot = {
            serverTime,
            climb: climb && limitGeometry(climb, MAX_DOCUMENT_POINT_COUNT),
          };
          response.type('html').send(renderWatcherDocument(snapshot, readLanguage(request)));
        }
      },
    }),
    defineRawRoute({
      method: 'get',
      path: '/share/{token}/events',
      summary: 'Follow the shared climb as Server-Sent Events',
      auth: 'none',
      request: { params: paramsSchema },
      responses: {
        200: describeContent(
          'text/event-stream',
          'A `snapshot` event (ShareSnapshot) at once and at each change, and `heartbeat` events',
        ),
      },
      async handle({ params, response }) {
        response.set(PRIVATE_PAGE_HEADERS);
        hub.addStream(await findUserId(params.token), params.token, response);
      },
    }),
  ];
}
