import { buildUser, OTHER_USER_ID } from '../../../test/builders/buildUser';
import { createApiError } from '../../../test/fakes/createFakeApi';
import { restartRuntime, startRuntime } from '../../../test/startRuntime';
import { createNetworkError } from '../../api/apiError';
import { DAY_MS, MINUTE_MS } from '../../domain/time/instant';

const user = buildUser();

/** Replaces the handler of `kind` with one that sends the subject id to 'put /<kind>'. */
function registerHandler(runtime, kind, options = {}) {
  runtime.services.api.respond(`put /${kind}`);
  runtime.uploads.registerHandler(kind, {
    send: ({ api, subjectId }) => api.request('put', `/${kind}`, { body: subjectId }),
    ...options,
  });
}

async function startQueue(options = { user }) {
  const runtime = await startRuntime(options);
  ['climb', 'media', 'note'].forEach((kind) => registerHandler(runtime, kind));
  return runtime;
}

function enqueue(runtime, kind, subjectId, options = {}) {
  const userId = runtime.session.getOwnerId();
  return runtime.database.runTransaction((transaction) =>
    runtime.uploads.enqueue(transaction, { kind, subjectId, userId, ...options }),
  );
}

function getSentIds(runtime, kind) {
  return runtime.services.api.getRequests(`put /${kind}`).map((request) => request.body);
}

const getUploads = (runtime) => runtime.uploads.store.getState().uploads;

it('sends uploads made offline oldest first after reconnecting', async () => {
  const runtime = await startQueue();
  runtime.services.connectivity.setOnline(false);
  for (const id of ['a', 'b', 'c']) await enqueue(runtime, 'note', id);
  await runtime.uploads.flushInOrder(['note']);

  runtime.services.connectivity.setOnline(true);
  await runtime.uploads.flushInOrder(['note']);

  expect(getSentIds(runtime, 'note')).toEqual(['a', 'b', 'c']);
});

it('builds no request while offline', async () => {
  const runtime = await startQueue();
  const send = jest.fn();
  runtime.uploads.registerHandler('note', { send });
  runtime.services.connectivity.setOnline(false);
  await enqueue(runtime, 'note', 'a');

  await runtime.uploads.flushAll();

  expect(send).not.toHaveBeenCalled();
  expect(getUploads(runtime)).toMatchObject([{ errorCode: 'network_unreachable' }]);
});

it('sends while the system reports no connection but the server answers', async () => {
  const runtime = await startQueue();
  runtime.services.api.respond('get /health');
  runtime.services.connectivity = { isOnline: () => false };
  await enqueue(runtime, 'note', 'a');

  await runtime.uploads.flushInOrder(['note']);

  expect(getSentIds(runtime, 'note')).toEqual(['a']);
});

it.each([
  ['postpones the rest when the server is unreachable', createNetworkError('timeout'), ['a']],
  ['goes on when the server is reachable', undefined, ['a', 'b', 'c']],
])('after an upload without a response, %s', async (_, healthResponse, expectedIds) => {
  const runtime = await startQueue();
  runtime.services.api.respond('get /health', healthResponse);
  runtime.services.api.respond('put /note', createNetworkError('timeout'));
  for (const id of ['a', 'b', 'c']) await enqueue(runtime, 'note', id, { delayMs: MINUTE_MS });

  await runtime.uploads.flushAll();

  expect(getSentIds(runtime, 'note')).toEqual(expectedIds);
});

describe('a health check in flight', () => {
  /** Flushes offline, then reconnects and calls `onHealthCheck` while the check is in flight. */
  async function flushWithHealthCheck(runtime, onHealthCheck) {
    const { api, connectivity } = runtime.services;
    connectivity.setOnline(false);
    await enqueue(runtime, 'note', 'a', { delayMs: MINUTE_MS });
    jest.spyOn(api, 'request').mockImplementationOnce(async () => {
      connectivity.setOnline(true);
      await onHealthCheck();
    });
    await runtime.uploads.flushAll();
  }

  it('does not postpone the upload when it fails after a reconnection', async () => {
    const runtime = await startQueue();

    await flushWithHealthCheck(runtime, async () => {
      throw createNetworkError('timeout');
    });

    expect(getSentIds(runtime, 'note')).toEqual(['a']);
  });

  it('does not release an upload that gains a dependency', async () => {
    const runtime = await startQueue();
    runtime.services.api.respond('put /climb', createApiError(500, 'internal_error'));

    await flushWithHealthCheck(runtime, async () => {
      await enqueue(runtime, 'climb', 'c');
      await enqueue(runtime, 'note', 'a', { dependencies: [{ kind: 'climb', subjectId: 'c' }] });
    });

    expect(getSentIds(runtime, 'note')).toEqual([]);
  });

  it('does not release an upload after a sign-out', async () => {
    const runtime = await startQueue();

    await flushWithHealthCheck(runtime, () => runtime.session.signOut());

    expect(getSentIds(runtime, 'note')).toEqual([]);
  });
});

it('does not read the whole queue again after each upload', async () => {
  const runtime = await startQueue();
  for (let id = 0; id < 100; id++) await enqueue(runtime, 'note', `${id}`, { delayMs: MINUTE_MS });
  const listener = jest.fn();
  runtime.uploads.store.subscribe(listener);

  await runtime.uploads.flushAll();

  expect(getUploads(runtime)).toEqual([]);
  expect(listener.mock.calls.length).toBeLessThan(10);
});

it('enqueues nothing when the transaction rolls back', async () => {
  const runtime = await startQueue();

  const failedWrite = runtime.database.runTransaction(async (transaction) => {
    await runtime.uploads.enqueue(transaction, { kind: 'note', subjectId: 'a', userId: user.id });
    throw new Error('write failed');
  });

  await expect(failedWrite).rejects.toThrow('write failed');
  await runtime.uploads.flushAll();
  expect(getSentIds(runtime, 'note')).toEqual([]);
});

it('keeps an upload across a restart', async () => {
  const runtime = await startQueue();
  await enqueue(runtime, 'note', 'a', { delayMs: MINUTE_MS });

  const restartedRuntime = await restartRuntime(runtime);

  expect(getUploads(restartedRuntime)).toMatchObject([{ kind: 'note', subjectId: 'a' }]);
});

it('holds an upload until its dependency is acknowledged', async () => {
  const runtime = await startQueue();
  runtime.services.api.respond('put /climb', createApiError(500, 'internal_error'));
  await enqueue(runtime, 'climb', 'c');
  await enqueue(runtime, 'note', 'n', { dependencies: [{ kind: 'climb', subjectId: 'c' }] });
  await runtime.uploads.flushAll();
  expect(getSentIds(runtime, 'note')).toEqual([]);

  runtime.services.api.respond('put /climb');
  await runtime.uploads.flushAll();

  expect(getSentIds(runtime, 'note')).toEqual(['n']);
});

it('does not hold other kinds behind a media upload in flight', async () => {
  const runtime = await startQueue();
  runtime.services.api.respond('put /media', () => new Promise(() => {}));
  await enqueue(runtime, 'media', 'video');
  await enqueue(runtime, 'note', 'n');

  await runtime.uploads.flushInOrder(['note']);

  expect(getSentIds(runtime, 'note')).toEqual(['n']);
});

it('sends a subject again when it changes while in flight', async () => {
  const runtime = await startQueue();
  runtime.services.api.respond('put /note', async () => {
    runtime.services.api.respond('put /note');
    await enqueue(runtime, 'note', 'a');
  });
  await enqueue(runtime, 'note', 'a');

  await runtime.uploads.flushAll();

  expect(getSentIds(runtime, 'note')).toEqual(['a', 'a']);
});

it.each([
  ['a network error', createNetworkError('timeout')],
  ['408', createApiError(408, 'timeout')],
  ['429', createApiError(429, 'rate_limited')],
  ['500', createApiError(500, 'internal_error')],
  ['503', createApiError(503, 'notice_unavailable')],
])('retries after the backoff on %s', async (_, error) => {
  const runtime = await startQueue();
  runtime.services.api.respond('put /note', error);
  await enqueue(runtime, 'note', 'a');
  await runtime.uploads.flushInOrder(['note', 'note']);
  expect(getSentIds(runtime, 'note')).toHaveLength(1);

  runtime.services.clock.advance(2000);
  await runtime.uploads.flushInOrder(['note']);

  expect(getSentIds(runtime, 'note')).toHaveLength(2);
});

it.each([
  [422, 'validation_failed'],
  [503, 'notice_not_configured'],
])('marks an upload failed on %i %s and sends the next one', async (status, code) => {
  const runtime = await startQueue();
  runtime.services.api.respond('put /note', ({ body }) => {
    if (body === 'a') throw createApiError(status, code);
  });
  await enqueue(runtime, 'note', 'a');
  await enqueue(runtime, 'note', 'b');

  await runtime.uploads.flushAll();

  expect(getUploads(runtime)).toMatchObject([{ subjectId: 'a', state: 'failed', errorCode: code }]);
});

it('does not hold a postponed upload when the clock is set back', async () => {
  const runtime = await startQueue();
  const { api, clock } = runtime.services;
  api.respond('put /note', createNetworkError('timeout'));
  await enqueue(runtime, 'note', 'a');
  await runtime.uploads.flushInOrder(['note']);
  api.respond('put /note');

  clock.set(clock.now() - DAY_MS);
  await runtime.uploads.flushInOrder(['note']);

  expect(getUploads(runtime)).toEqual([]);
});

it('sends a failed upload again on retry', async () => {
  const runtime = await startQueue();
  runtime.services.api.respond('put /note', createApiError(422, 'validation_failed'));
  await enqueue(runtime, 'note', 'a');
  await runtime.uploads.flushAll();
  runtime.services.api.respond('put /note');

  await runtime.uploads.retry({ kind: 'note', subjectId: 'a' });
  await runtime.uploads.flushInOrder(['note']);

  expect(getUploads(runtime)).toEqual([]);
});

it('keeps an upload pending after a refusal when its handler retries every error', async () => {
  const runtime = await startQueue();
  registerHandler(runtime, 'note', { retriesEveryError: true });
  runtime.services.api.respond('put /note', createApiError(409, 'conflict'));
  await enqueue(runtime, 'note', 'a');

  await runtime.uploads.flushAll();

  expect(getUploads(runtime)).toMatchObject([{ state: 'pending', errorCode: 'conflict' }]);
});

it('keeps the queue on a 401 and sends it after the next sign-in', async () => {
  const runtime = await startQueue();
  runtime.services.api.respond('put /note', createApiError(401, 'unauthorized'));
  await enqueue(runtime, 'note', 'a');
  await runtime.uploads.flushAll();
  expect(runtime.session.store.getState().status).toBe('expired');
  runtime.services.api.respond('put /note');

  await runtime.session.signIn(user, 'new-token');
  await runtime.uploads.flushAll();

  expect(runtime.services.api.getRequests('put /note').at(-1).sessionToken).toBe('new-token');
  expect(getUploads(runtime)).toEqual([]);
});

it('sends what was made while signed out as the first account that signs in', async () => {
  const runtime = await startQueue({});
  await enqueue(runtime, 'note', 'a');

  await runtime.session.signIn(user, 'first-token');
  await runtime.uploads.flushAll();

  expect(runtime.services.api.getRequests('put /note')).toMatchObject([
    { body: 'a', sessionToken: 'first-token' },
  ]);
});

it("never sends one account's upload as another account", async () => {
  const runtime = await startQueue();
  await enqueue(runtime, 'note', 'a', { delayMs: MINUTE_MS });
  await runtime.session.signOut();

  await runtime.session.signIn(buildUser({ id: OTHER_USER_ID }), 'other-token');
  await runtime.uploads.flushAll();

  expect(getSentIds(runtime, 'note')).toEqual([]);
});
