import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createSignedInUser } from '../createSignedInUser';
import { setUpTestServer } from '../setUpTestServer';
import { uploadMedia } from '../uploadMedia';
import { buildExample, listMutations, OPERATIONS, PRIVATE_TEXT } from './buildExamples';

const OVERSIZED_BODY = JSON.stringify({ text: 'a'.repeat(12_000_000) });
/** A high value in one of these makes the server ignore later uploads, so they are sent last. */
const VERSION_FIELD_PATTERN = /^\.body\.(revision|updatedAt|changedAt)=/;

const server = await setUpTestServer({ environment: { LOG_LEVEL: 'error' } });

/** An unpaired surrogate has no UTF-8 form, so it is sent as the bytes that a broken client sends. */
function encodeUrlValue(value) {
  return String(value).split('\ud800').map(encodeURIComponent).join('%ED%A0%80');
}

function encodeBody(operation, body) {
  if (body === undefined || operation.mediaType === 'application/json') return JSON.stringify(body);
  const form = new FormData();
  for (const [name, value] of Object.entries(body ?? {})) form.append(name, value);
  return form;
}

async function callOperation(operation, { params, query, body, rawBody }, user) {
  const path = operation.path.replace(/\{(\w+)\}/g, (_, name) => encodeUrlValue(params?.[name]));
  const queryString = Object.entries(query ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${encodeUrlValue(name)}=${encodeUrlValue(value)}`)
    .join('&');
  const requestBody = rawBody ?? encodeBody(operation, body);
  const response = await fetch(`${server.url}${path}?${queryString}`, {
    method: operation.method,
    headers: {
      ...(user && { Authorization: `Bearer ${user.sessionToken}` }),
      ...(typeof requestBody === 'string' && { 'Content-Type': operation.mediaType }),
    },
    body: requestBody,
  });
  const isStream = response.headers.get('Content-Type')?.startsWith('text/event-stream');
  const text = isStream ? await response.body.cancel() : await response.text();
  return { status: response.status, text: text ?? '' };
}

/** Creates a user with one of each private resource, all of which have the id `resourceId`. */
async function createOwner() {
  const owner = await createSignedInUser(server, { shareEnabled: true, noticeAccountLinked: true });
  const resourceId = randomUUID();
  for (const operation of OPERATIONS.filter(({ name }) => /^PUT .*\{id\}$/.test(name))) {
    const result = await callOperation(
      operation,
      buildExample(operation.schema, resourceId),
      owner,
    );
    expect(result.status, `${operation.name} ${result.text}`).toBeLessThan(300);
  }
  await uploadMedia(owner, { climbId: resourceId, remoteKey: resourceId });
  return { ...owner, resourceId };
}

async function listRowsOf({ id, resourceId }) {
  const tables = await server.dataSource.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  const selections = tables.map(({ tablename }) => `SELECT t::text AS row FROM ${tablename} t`);
  const rows = await server.dataSource.query(
    `SELECT row FROM (${selections.join(' UNION ')}) AS all_rows WHERE row ~ $1`,
    [`${id}|${resourceId}`],
  );
  return rows.map(({ row }) => row);
}

const owner = await createOwner();

describe.each(OPERATIONS.map((operation) => [operation.name, operation]))('%s', (_, operation) => {
  const example = buildExample(operation.schema, owner.resourceId);
  // A search page repeats its query, which is no leak.
  const nonEchoingInput = {
    ...example,
    query: { ...example.query, ...(example.query.q && { q: 'conf' }) },
  };

  it('gives a visitor nothing private', async () => {
    const { status, text } = await callOperation(operation, nonEchoingInput);

    expect(status).not.toBe(500);
    expect(text).not.toContain(PRIVATE_TEXT);
    if (operation.requiresSession) expect(status).toBe(401);
  });

  it("neither shows nor changes another user's data", async () => {
    const rowsBefore = await listRowsOf(owner);
    const otherUser = await createSignedInUser(server);
    const request = JSON.stringify(nonEchoingInput).replaceAll(PRIVATE_TEXT, 'other');
    const input = example.body?.chunk ? nonEchoingInput : JSON.parse(request);

    const { status, text } = await callOperation(operation, input, otherUser);

    expect(status).not.toBe(500);
    expect(text).not.toMatch(new RegExp(`${PRIVATE_TEXT}|${owner.id}`));
    expect(await listRowsOf(owner)).toEqual(expect.arrayContaining(rowsBefore));
  });

  it('never fails on an extreme value in any field', { timeout: 120_000 }, async () => {
    const user = operation.requiresSession ? await createOwner() : undefined;
    const validInput = buildExample(operation.schema, user?.resourceId ?? owner.resourceId);
    const getSortRank = ({ label }) => Number(VERSION_FIELD_PATTERN.test(label));
    const mutations = listMutations(validInput)
      .filter(({ label }) => !/^\.(params|query)=/.test(label))
      .sort((first, second) => getSortRank(first) - getSortRank(second));

    // A refused example would hide every failure behind the same refusal.
    expect((await callOperation(operation, validInput, user)).text).not.toContain(
      'validation_failed',
    );
    const failures = [];
    for (const { label, value } of mutations) {
      const { status } = await callOperation(operation, value, user);
      if (status === 500) failures.push(label);
    }
    expect(failures).toEqual([]);
  });
});

it.each(OPERATIONS.filter((operation) => operation.mediaType))(
  '$name refuses a malformed or oversized body',
  async (operation) => {
    const example = buildExample(operation.schema, owner.resourceId);
    const sendBody = (rawBody) => callOperation(operation, { ...example, rawBody }, owner);

    const malformed = await sendBody('{"a":');
    const deeplyNested = await sendBody('['.repeat(20_000) + ']'.repeat(20_000));
    const oversized = await sendBody(OVERSIZED_BODY);

    expect([malformed.status, deeplyNested.status]).toEqual([400, 400]);
    expect(oversized.status).toBe(operation.mediaType === 'application/json' ? 413 : 400);
  },
);
