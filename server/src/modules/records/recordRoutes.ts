import { z } from 'zod';

import type { Context } from '../../context';
import { defineJsonRoute, defineRawRoute, describeContent } from '../../http/defineRoute';
import { idParamsSchema, uuidSchema } from '../../http/fieldSchemas';
import type { Route } from '../../http/route';
import {
  deleteRecord,
  getOwnRecord,
  listOwnRecords,
  listUnrecordedClimbs,
  saveRecord,
} from './ownRecordService';
import { getPublicRecord, listPublicRecords } from './publicRecordService';
import {
  createPageSchema,
  ownRecordDetailSchema,
  ownRecordSchema,
  publicRecordQuerySchema,
  publicRecordSchema,
  publicRecordSummarySchema,
  recordUploadSchema,
  unrecordedClimbSchema,
} from './recordSchemas';
import { renderGpx } from './renderGpx';

const GPX_MEDIA_TYPE = 'application/gpx+xml';

export function createRecordRoutes(context: Context): Route[] {
  const { manager } = context.dataSource;
  return [
    defineJsonRoute({
      method: 'get',
      path: '/records/mine',
      summary: "List the user's records, drafts included",
      auth: 'required',
      request: { query: z.object({ cursor: uuidSchema.optional() }) },
      response: createPageSchema(ownRecordSchema),
      handle: ({ query, session }) => listOwnRecords(context, session.userId, query.cursor),
    }),
    defineJsonRoute({
      method: 'get',
      path: '/records/mine/{id}',
      summary: "Get one of the user's records with all its media and notes",
      auth: 'required',
      request: { params: idParamsSchema },
      response: ownRecordDetailSchema,
      handle: ({ params: { id }, session: { userId } }) => getOwnRecord(context, { id, userId }),
    }),
    defineJsonRoute({
      method: 'get',
      path: '/climbs/unrecorded',
      summary: "List the user's finished climbs whose record has not been uploaded",
      auth: 'required',
      request: {},
      response: z.object({ climbs: z.array(unrecordedClimbSchema) }),
      handle: async ({ session }) => ({
        climbs: await listUnrecordedClimbs(context, session.userId),
      }),
    }),
    defineJsonRoute({
      method: 'put',
      path: '/records/{id}',
      summary: 'Create or replace the record of the climb with this id',
      auth: 'required',
      request: { params: idParamsSchema, body: recordUploadSchema },
      maxBodyBytes: 1_000_000,
      response: z.void(),
      handle: ({ params: { id }, body, session: { userId } }) =>
        saveRecord(context, { id, userId }, body),
    }),
    defineJsonRoute({
      method: 'delete',
      path: '/records/{id}',
      summary: 'Delete a record with its track, notes and media; succeeds if it does not exist',
      auth: 'required',
      request: { params: idParamsSchema },
      response: z.void(),
      handle: ({ params: { id }, session: { userId } }) => deleteRecord(context, { id, userId }),
    }),
    defineJsonRoute({
      method: 'get',
      path: '/records',
      summary: 'List public records, newest first, or search them by title and place name',
      auth: 'none',
      request: { query: publicRecordQuerySchema },
      response: createPageSchema(publicRecordSummarySchema),
      handle: ({ query }) => listPublicRecords(manager, query),
    }),
    defineJsonRoute({
      method: 'get',
      path: '/records/{id}',
      summary: 'Get a public record, without its cut ends',
      auth: 'none',
      request: { params: idParamsSchema },
      response: publicRecordSchema,
      handle: ({ params }) => getPublicRecord(manager, params.id),
    }),
    defineRawRoute({
      method: 'get',
      path: '/records/{id}/track.gpx',
      summary: "Download a public record's track",
      auth: 'none',
      request: { params: idParamsSchema },
      responses: { 200: describeContent(GPX_MEDIA_TYPE, 'GPX 1.1') },
      async handle({ params, response }) {
        const record = await getPublicRecord(manager, params.id);
        const fileName = record.title.replace(/[^\p{Letter}\p{Number}]+/gu, '-') || 'track';
        response.attachment(`${fileName}.gpx`).type(GPX_MEDIA_TYPE).send(renderGpx(record));
      },
    }),
  ];
}
