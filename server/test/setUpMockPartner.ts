import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express, { type Request, type RequestHandler } from 'express';
import { afterAll, beforeEach } from 'vitest';

/** Starts a local stand-in for a partner's API, for a whole test file. Call it at the top level. */
export async function setUpMockPartner() {
  const requests: Request[] = [];
  let handleRequest: RequestHandler;
  const server = express()
    .use(express.json(), (request, response, next) => {
      requests.push(request);
      handleRequest(request, response, next);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  beforeEach(() => {
    requests.length = 0;
  });
  afterAll(() => {
    server.closeAllConnections();
    server.close();
  });

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    handleWith(handler: RequestHandler) {
      handleRequest = handler;
    },
    respondWith(status: number, body?: unknown) {
      handleRequest = (_, response) => void response.status(status).send(body);
    },
  };
}
