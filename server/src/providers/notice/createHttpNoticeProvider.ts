import { z } from 'zod';

import { createTextSchema } from '../../http/fieldSchemas';
import {
  createPartnerClient,
  createReplySchema,
  type PartnerSettings,
} from '../createPartnerClient';
import type { NoticeProvider } from './noticeProvider';

const identifierSchema = createTextSchema(200).min(1);
const refusedReplySchema = createReplySchema(422, z.object({ reason: createTextSchema(2000) }));

const linkReplySchema = z.union([
  createReplySchema(200, z.object({ accountId: identifierSchema })),
  refusedReplySchema,
]);

const filingReplySchema = z.union([
  createReplySchema(200, z.object({ reference: identifierSchema })),
  refusedReplySchema,
]);

// The body tells a filing that the system does not hold from the 404 of a wrong NOTICE_API_URL.
const closingReplySchema = z.union([
  createReplySchema(204, z.null()),
  createReplySchema(404, z.object({ code: z.literal('filing_not_found') })),
]);

export function createHttpNoticeProvider(settings: PartnerSettings): NoticeProvider {
  const sendRequest = createPartnerClient('notice', settings);

  return {
    async linkAccount(credentials) {
      const request = { method: 'POST', path: '/account-links', body: credentials };
      const reply = await sendRequest(request, linkReplySchema);
      return reply.status === 200 ? reply.body.accountId : null;
    },

    async putFiling(filingId, filing) {
      const request = { method: 'PUT', path: `/filings/${filingId}`, body: filing };
      const reply = await sendRequest(request, filingReplySchema);
      return reply.status === 200
        ? { status: 'accepted', reference: reply.body.reference }
        : { status: 'refused', reason: reply.body.reason };
    },

    async cancelFiling(filingId) {
      await sendRequest({ method: 'DELETE', path: `/filings/${filingId}` }, closingReplySchema);
    },

    async reportDescent(filingId, descendedAt) {
      const request = {
        method: 'PUT',
        path: `/filings/${filingId}/descent`,
        body: { descendedAt },
      };
      await sendRequest(request, closingReplySchema);
    },
  };
}
