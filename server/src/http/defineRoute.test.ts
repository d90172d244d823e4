import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import { setUpTestServer } from '../../test/setUpTestServer';
import { createApp } from '../createApp';
import { defineJsonRoute } from './defineRoute';
import { createTextSchema, idParamsSchema, instantSchema } from './fieldSchemas';

const ID = '0b0e7f6c-3f0a-4c57-9d0e-6f1f4a7b2c11';
const VALID_BODY = { title: '槍ヶ岳 🏔', at: '2026-08-01T06:00:00+09:00' };

const server = await setUpTestServer();
const itemSchema = z.object({ title: createTextSchema(20), at: instantSchema });
const routes = [
  defineJsonRoute({
    method: 'put',
    path: '/items/{id}',
    summary: 'Echo',
    auth: 'none',
    request: { params: idParamsSchema, body: itemSchema },
    maxBodyBytes: 1000,
    response: itemSchema,
    handle: async ({ body }) => ({ ...body, secret: 'hidden' }),
  }),
  defineJsonRoute({
    method: 'delete',
    path: '/items/{id}',
    summary: 'Require a session',
    auth: 'required',
    request: { params: idParamsSchema },
    response: z.void(),
    handle: async () => {},
  }),
];
const http = supertest(createApp(server.context, [{ routes }]).handler);

it('returns only the properties of the response schema, with instants in UTC', async () => {
  const response = await http.put(`/items/${ID}`).send(VALID_BODY);

  expect(response.body).toEqual({ title: VALID_BODY.title, at: '2026-07-31T21:00:00.000Z' });
});

describe('invalid input', () => {
  it.each([
    ['a NUL character', { title: 'a\u0000b' }, 'body.title'],
    ['an unpaired surrogate', { title: 'a\ud83c' }, 'body.title'],
    ['text over its limit', { title: 'a'.repeat(21) }, 'body.title'],
    ['the year 0', { at: '0000-01-01T00:00:00Z' }, 'body.at'],
    ['a date that does not exist', { at: '2026-02-30T00:00:00Z' }, 'body.at'],
  ])('names the field that has %s', async (_, overrides, path) => {
    const response = await http.put(`/items/${ID}`).send({ ...VALID_BODY, ...overrides });

    expect(response.status).toBe(400);
    expect(response.body.details.issues[0].path).toBe(path);
  });

  it('refuses malformed JSON', async () => {
    const response = await http.put(`/items/${ID}`).type('json').send('{"title":');

    expect([response.status, response.body.code]).toEqual([400, 'validation_failed']);
  });

  it('refuses a malformed percent escape', async () => {
    const response = await http.put('/items/%E0%A4%A').send(VALID_BODY);

    expect([response.status, response.body.code]).toEqual([400, 'validation_failed']);
  });

  it('names the limit of an oversized body', async () => {
    const response = await http.put(`/items/${ID}`).send({ title: 'a'.repeat(2000) });

    expect(response.status).toBe(413);
    expect(response.body).toMatchObject({ code: 'payload_too_large', details: { maxBytes: 1000 } });
  });
});

it('refuses an unknown bearer token', async () => {
  const response = await http.delete(`/items/${ID}`).auth('unknown', { type: 'bearer' });

  expect([response.status, response.body.code]).toEqual([401, 'unauthorized']);
});

it('logs the route template without the URL or the bearer token', async () => {
  await http.delete(`/items/${ID}`).auth('secret-token', { type: 'bearer' });
  await http.get(`/unknown/${ID}`);

  const log = server.logLines.join('');
  expect(log).toContain('/items/{id}');
  expect(log).not.toContain(ID);
  expect(log).not.toContain('secret-token');
});
