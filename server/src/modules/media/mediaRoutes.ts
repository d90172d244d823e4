import path from 'node:path';

import pLimit from 'p-limit';
import { z } from 'zod';

import type { Context } from '../../context';
import { defineJsonRoute, defineRawRoute, describeContent } from '../../http/defineRoute';
import { idParamsSchema } from '../../http/fieldSchemas';
import { createNotFoundError } from '../../http/httpError';
import type { Route } from '../../http/route';
import { createChunkFormParser } from './chunkFiles';
import { getMediaPaths } from './mediaFiles';
import { MediaItem } from './mediaItem.entity';
import { mediaChunkSchema, mediaUploadStatusSchema, thumbnailUploadSchema } from './mediaSchemas';
import { deleteOwnMedia, isMediaPublic } from './mediaService';
import { isSignatureValid, signatureQuerySchema } from './mediaUrls';
import { receiveChunk } from './receiveChunk';
import { receiveVideoThumbnail } from './receiveVideoThumbnail';

/** An upload holds a database connection while it writes. The rest stay free for live positions. */
const UPLOAD_POOL_RATIO = 0.3;

export function createMediaRoutes(context: Context): Route[] {
  const limitUploads = pLimit(Math.ceil(context.config.databasePoolSize * UPLOAD_POOL_RATIO));
  const multipartParser = createChunkFormParser(context);
  return [
    defineJsonRoute({
      method: 'post',
      path: '/media',
      summary: 'Upload one chunk of a photo or video; the answer is the offset to continue from',
      auth: 'required',
      request: { body: mediaChunkSchema },
      multipartParser,
      response: mediaUploadStatusSchema,
      handle: ({ body, session }) =>
        limitUploads(() => receiveChunk(context, session.userId, body)),
    }),
    defineJsonRoute({
      method: 'put',
      path: '/media/{id}/thumbnail',
      summary: 'Upload the thumbnail of a complete video; ignored if it has one',
      auth: 'required',
      request: { params: idParamsSchema, body: thumbnailUploadSchema },
      multipartParser,
      response: z.void(),
      handle: ({ params: { id }, body, session: { userId } }) =>
        limitUploads(() => receiveVideoThumbnail(context, { id, userId }, body.chunk.path)),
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
  ];
}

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
      if (variant === 'thumbnail' && !item.hasThumbnail) throw createNotFoundError('Thumbnail');

      // Every use is revalidated, so making a record private takes effect at once.
      response.set('Cache-Control', 'private, no-cache');
      const filePath = getMediaPaths(config, item)[variant];
      response.sendFile(path.basename(filePath), { root: path.dirname(filePath) });
    },
  });
}
