import type { Request, Response } from 'express';
import { z } from 'zod';

import type { PageOptions } from '../../../web/records/pageOptions';
import { renderListPage } from '../../../web/records/renderListPage';
import { renderMissingRecordPage } from '../../../web/records/renderMissingRecordPage';
import { renderRecordPage } from '../../../web/records/renderRecordPage';
import type { Context } from '../../context';
import { defineRawRoute, describeContent } from '../../http/defineRoute';
import { uuidSchema } from '../../http/fieldSchemas';
import { readLanguage } from '../../http/readLanguage';
import type { Route } from '../../http/route';
import { findPublicRecord, listPublicRecords } from './publicRecordService';
import { publicRecordQuerySchema } from './recordSchemas';

const PAGE_RESPONSES = { 200: describeContent('text/html', 'The page, in the language of `lang`') };

export function createRecordPageRoutes({ config, dataSource: { manager } }: Context): Route[] {
  function sendPage(request: Request, response: Response, render: (page: PageOptions) => string) {
    const html = render({ language: readLanguage(request), publicUrl: config.publicUrl });
    response.vary('Accept-Language').set('Cache-Control', 'no-cache').type('html').send(html);
  }

  return [
    defineRawRoute({
      method: 'get',
      path: '/',
      summary: 'Redirect to the list of public records',
      auth: 'none',
      request: {},
      responses: { 302: { description: 'A redirect to /trips' } },
      handle: ({ response }) => response.redirect('/trips'),
    }),
    defineRawRoute({
      method: 'get',
      path: '/trips',
      summary: 'Get the web page that lists and searches public records',
      auth: 'none',
      request: { query: publicRecordQuerySchema },
      responses: PAGE_RESPONSES,
      async handle({ query, request, response }) {
        const records = await listPublicRecords(manager, query);
        sendPage(request, response, (page) => renderListPage(page, query, records));
      },
    }),
    defineRawRoute({
      method: 'get',
      path: '/trips/{id}',
      summary: 'Get the web page of a public record',
      auth: 'none',
      // Any text is accepted, so that a mistyped link gets a page and not a JSON error.
      request: { params: z.object({ id: z.string() }) },
      responses: PAGE_RESPONSES,
      async handle({ params, request, response }) {
        const id = uuidSchema.safeParse(params.id).data;
        const record = id ? await findPublicRecord(manager, id) : null;
        if (record) sendPage(request, response, (page) => renderRecordPage(page, record));
        else sendPage(request, response.status(404), renderMissingRecordPage);
      },
    }),
  ];
}
