import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { afterAll, expect, inject, it } from 'vitest';

import { createTemporaryDatabase } from '../dev/databaseAdministration';
import { createFinishedClimb, putRecord } from './createRecord';
import { createSignedInUser } from './createSignedInUser';
import { startTestServer } from './startTestServer';

const database = await createTemporaryDatabase(inject('templateDatabaseName'));
const databaseUrl = new URL(database.url);
const { hostname, port } = databaseUrl;

// Closing this proxy looks to the server like PostgreSQL going down.
const sockets = new Set();
const proxy = createServer((client) => {
  const upstream = connect(Number(port || 5432), hostname);
  client.pipe(upstream).pipe(client);
  for (const socket of [client, upstream]) sockets.add(socket.on('error', () => socket.destroy()));
});
await once(proxy.listen(0, '127.0.0.1'), 'listening');
const proxyPort = proxy.address().port;
databaseUrl.host = `127.0.0.1:${proxyPort}`;
const server = await startTestServer(databaseUrl.href);

afterAll(async () => {
  await server.stop();
  proxy.close();
  await database.drop();
});

it('answers 503 while PostgreSQL is down, and works again when it is back', async () => {
  const user = await createSignedInUser(server);
  const id = await createFinishedClimb(user);
  const blocker = server.dataSource.createQueryRunner();
  await blocker.query('BEGIN; LOCK TABLE climbs');
  const interruptedRequest = user.http.delete(`/records/${id}`).then((response) => response);
  await expect
    .poll(
      () =>
        blocker.query(`SELECT FROM pg_locks WHERE NOT granted AND relation = 'climbs'::regclass`),
      { timeout: 10_000 },
    )
    .toHaveLength(1);

  proxy.close();
  for (const socket of sockets) socket.destroy();
  const responses = [await interruptedRequest, await server.http.get('/health')];
  await blocker.release();
  await once(proxy.listen(proxyPort, '127.0.0.1'), 'listening');

  expect(responses.map(({ status, body }) => [status, body.code])).toEqual([
    [503, 'database_unavailable'],
    [503, 'database_unavailable'],
  ]);
  await putRecord(user, id);
  expect((await server.http.get(`/records/${id}`)).status).toBe(200);
});
