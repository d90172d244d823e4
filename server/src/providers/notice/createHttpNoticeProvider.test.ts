import type { RequestHandler } from 'express';
import { describe, expect, it } from 'vitest';

import { setUpMockPartner } from '../../../test/setUpMockPartner';
import { createHttpNoticeProvider } from './createHttpNoticeProvider';
import { createNoticeProvider } from './createNoticeProvider';
import type { Filing } from './noticeProvider';

const FILING: Filing = {
  accountId: 'account-1',
  title: '岳沢往復',
  startAt: '2026-07-31T21:00:00.000Z',
  plannedDescentAt: '2026-08-01T07:00:00.000Z',
  members: [{ name: 'Climber', age: 34, emergencyContact: '090-0000-0001' }],
  leaderPhone: '',
  leaderAddress: '',
  gear: '',
  escapeNote: '',
  points: [],
  path: [],
};
const CREDENTIALS = { email: 'climber@example.com', password: 'secret' };
const UNAVAILABLE = { status: 503, code: 'notice_unavailable' };

const { baseUrl, requests, handleWith, respondWith } = await setUpMockPartner();
const provider = createHttpNoticeProvider({ baseUrl, apiKey: 'key', timeoutMs: 5000 });

function createReplyHandler(status: number, body?: unknown): RequestHandler {
  return (_, response) => void response.status(status).send(body);
}

it('files under the filing id with the API key', async () => {
  respondWith(200, { reference: 'N-1' });

  expect(await provider.putFiling('plan-1', FILING)).toEqual({
    status: 'accepted',
    reference: 'N-1',
  });
  expect(requests[0]).toMatchObject({ method: 'PUT', url: '/v1/filings/plan-1', body: FILING });
  expect(requests[0]?.get('authorization')).toBe('Bearer key');
});

it("returns a refusal's reason", async () => {
  respondWith(422, { reason: '入山規制中' });

  expect(await provider.putFiling('plan-1', FILING)).toEqual({
    status: 'refused',
    reason: '入山規制中',
  });
});

it('returns the id of a linked account', async () => {
  respondWith(200, { accountId: 'account-1' });

  expect(await provider.linkAccount(CREDENTIALS)).toBe('account-1');
  expect(requests[0]).toMatchObject({
    method: 'POST',
    url: '/v1/account-links',
    body: CREDENTIALS,
  });
});

it('returns null for refused credentials', async () => {
  respondWith(422, { reason: 'wrong password' });

  expect(await provider.linkAccount(CREDENTIALS)).toBeNull();
});

it('reports a descent with its time', async () => {
  respondWith(204);

  await provider.reportDescent('plan-1', new Date(FILING.plannedDescentAt));

  expect(requests[0]).toMatchObject({
    method: 'PUT',
    url: '/v1/filings/plan-1/descent',
    body: { descendedAt: FILING.plannedDescentAt },
  });
});

it('accepts the cancellation of a filing that the system does not hold', async () => {
  respondWith(404, { code: 'filing_not_found' });

  await provider.cancelFiling('plan-1');

  expect(requests[0]).toMatchObject({ method: 'DELETE', url: '/v1/filings/plan-1' });
});

describe.each<[string, RequestHandler]>([
  ['a 5xx', createReplyHandler(502, { reason: 'Bad gateway' })],
  ['a refused API key', createReplyHandler(401, { reason: 'Unknown key' })],
  ["a proxy's 404", createReplyHandler(404, { message: 'No such route' })],
  ['a reply that is not JSON', createReplyHandler(200, '<html>Maintenance</html>')],
  ['a reply without its fields', createReplyHandler(200, { ok: true })],
  ['a redirect', (_, response) => response.redirect(307, '/elsewhere')],
  ['a lost response', (request) => void request.socket.destroy()],
])('%s', (_, handler) => {
  it('makes every operation unavailable', async () => {
    handleWith(handler);

    await expect(provider.linkAccount(CREDENTIALS)).rejects.toMatchObject(UNAVAILABLE);
    await expect(provider.putFiling('plan-1', FILING)).rejects.toMatchObject(UNAVAILABLE);
    await expect(provider.cancelFiling('plan-1')).rejects.toMatchObject(UNAVAILABLE);
    await expect(provider.reportDescent('plan-1', new Date())).rejects.toMatchObject(UNAVAILABLE);
    expect(requests).toHaveLength(4);
  });
});

it.each<[string, RequestHandler]>([
  ['before the headers', () => {}],
  ['within the body', (_, response) => void response.write('{"reference":')],
])('times out %s', async (_, handler) => {
  handleWith(handler);
  const shortTimeoutProvider = createHttpNoticeProvider({ baseUrl, apiKey: 'key', timeoutMs: 50 });

  await expect(shortTimeoutProvider.putFiling('plan-1', FILING)).rejects.toMatchObject(UNAVAILABLE);
});

describe('createNoticeProvider', () => {
  it('returns null without settings', () => {
    expect(createNoticeProvider({})).toBeNull();
  });

  it('names a missing variable', () => {
    expect(() => createNoticeProvider({ NOTICE_API_URL: baseUrl })).toThrow('NOTICE_API_KEY');
  });
});
