/** @jest-environment node */
import { createServer } from 'node:http';

import { createHttpApi } from './createHttpApi';

let server;

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

async function startApi(handleRequest) {
  server = createServer(handleRequest);
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return createHttpApi(`http://127.0.0.1:${server.address().port}`);
}

function respondWithRequest(request, response) {
  response.end(JSON.stringify({ url: request.url, authorization: request.headers.authorization }));
}

it('encodes path and query parameters', async () => {
  const api = await startApi(respondWithRequest);

  const { url } = await api.request('get', '/things/{id}', {
    path: { id: 'a/b' },
    query: { q: '槍' },
  });

  expect(url).toBe('/things/a%2Fb?q=%E6%A7%8D');
});

it('sends the session token as a bearer header', async () => {
  const api = await startApi(respondWithRequest);

  const { authorization } = await api.request('get', '/things', { sessionToken: 'secret' });

  expect(authorization).toBe('Bearer secret');
});

it('resolves to undefined for a response without a body', async () => {
  const api = await startApi((request, response) => response.writeHead(204).end());

  expect(await api.request('delete', '/things', {})).toBeUndefined();
});

it("rejects with the status and code of the server's error", async () => {
  const api = await startApi((request, response) =>
    response.writeHead(404).end(JSON.stringify({ code: 'not_found', message: 'No such id' })),
  );

  await expect(api.request('get', '/things', {})).rejects.toMatchObject({
    status: 404,
    code: 'not_found',
  });
});

it.each([200, 403, 502])('treats an HTML page with status %i as unreachable', async (status) => {
  const api = await startApi((request, response) => response.writeHead(status).end('<html>'));

  await expect(api.request('get', '/things', {})).rejects.toMatchObject({
    code: 'network_unreachable',
  });
});

it('treats a timeout as unreachable', async () => {
  const api = await startApi(() => {});

  await expect(api.request('get', '/things', { timeoutMs: 20 })).rejects.toMatchObject({
    code: 'network_unreachable',
  });
});
