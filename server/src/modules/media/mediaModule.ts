import path from 'node:path';

import pLimit from 'p-limit';
import { z } from 'zod';

import type { Context } from '../../context';
import { defineJsonRoute, defineRawRoute, describeContent } from '../../http/defineRoute';
import { idParamsSchema } from '../../http/fieldSchemas';
import { createNotFoundError } from '../../http/httpError';
import type { Route } from '../../http/route';
import type { ModuleDefinition } from '../serverModule';
import { createChunkDirectory, createChunkFormParser, deleteOrphanedChunks } from './chunkFiles';
import { getMediaPaths } from './mediaFiles';
import { MediaItem } from './mediaItem.entity';
import { mediaChunkSchema, mediaUploadStatusSchema } from './mediaSchemas';
import { deleteAbandonedUploads, deleteOwnMedia, isMediaPublic } from './mediaService';
import { isSignatureValid, signatureQuerySchema } from './mediaUrls';
import { receiveChunk } from './receiveChunk';

/** An upload holds a database connection while it writes. The rest stay free for live positions. */
const UPLOAD_POOL_RATIO = 0.3;
const CLEANUP_INTERVAL_MS = 6 * 3_600_000;

export const mediaModule: ModuleDefinition = {
  entities: [MediaItem],
  create(context) {
    const limitUploads = pLimit(Math.ceil(context.config.databasePoolSize * UPLOAD_POOL_RATIO));
    return {
      routes: [
        defineJsonRoute({
          method: 'post',
          path: '/media',
          summary:
            'Upload one chunk of a photo or video; the answer is the offset to continue from',
          auth: 'required',
          request: { body: mediaChunkSchema },
          multipartParser: createChunkFormParser(context),
          response: mediaUploadStatusSchema,
          handle: ({ body, session }) =>
            limitUploads(() => receiveChunk(context, session.userId, body)),
        }),
        defineFileRoute(context, '/media/{id}', 'content'),
        defineFileRoute(context, '/media/{id}/thumbnail', 'thumbnail'),
        defineJsonRoute({
          method: 'delete',
          path: '/media/{id}',
          summary: 'Delete a photo or video; succeeds if it does not exist',
          auth: 'required',
          request: { params: idParamsSchema },
          response: z.void(),
          handle: ({ params, session }) => deleteOwnMedia(context, session.userId, params.id),
        }),
      ],
      jobs: [
        {
          name: 'deleteAbandonedUploads',
          intervalMs: CLEANUP_INTERVAL_MS,
          run: () => deleteAbandonedUploads(context),
        },
        {
          name: 'deleteOrphanedChunks',
          intervalMs: CLEANUP_INTERVAL_MS,
          run: () => deleteOrphanedChunks(context),
        },
      ],
      start: () => createChunkDirectory(context),
    };
  },
};

function defineFileRoute(
  { config, clock, dataSource: { manager } }: Context,
  routePath: string,
  variant: 'content' | 'thumbnail',
): Route {
  return defineRawRoute({
    method: 'get',
    path: routePath,
    summary: `Get the ${variant} of a public or own media item; supports range requests`,
    auth: 'optional',
    request: { params: idParamsSchema, query: signatureQuerySchema },
    responses: { 200: describeContent('*/*', 'A JPEG photo or an MP4 video') },
    async handle({ params, query, session, response }) {
      const item = await manager.findOneBy(MediaItem, { id: params.id, isComplete: true });
      const isAllowed =
        item &&
        (item.userId === session?.userId ||
          isSignatureValid(item, query, clock.now()) ||
          (await isMediaPublic(manager, item)));
      if (!isAllowed) throw createNotFoundError('Media item');

      // Every use is revalidated, so making a record private takes effect at once.
      response.set('Cache-Control', 'private, no-cache');
      const filePath = getMediaPaths(config, item)[variant];
      response.sendFile(path.basename(filePath), { root: path.dirname(filePath) });
    },
  });
}
