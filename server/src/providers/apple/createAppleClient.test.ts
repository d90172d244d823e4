import { generateKeyPairSync, hash } from 'node:crypto';
import { once } from 'node:events';

import express from 'express';
import { exportJWK, jwtVerify, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { createTestClock } from '../../../test/createTestClock';
import { APPLE_ISSUER, createAppleClient } from './createAppleClient';

const clock = createTestClock();
const appleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const publicJwk = { ...(await exportJWK(appleKeys.publicKey)), kid: 'key-1', alg: 'RS256' };
const CLAIMS = {
  iss: APPLE_ISSUER,
  aud: 'app.shirube',
  sub: 'apple-user',
  exp: clock.now().getTime() / 1000 + 600,
  nonce: hash('sha256', 'raw-nonce'),
  email: 'aki@example.com',
  email_verified: 'true',
};

let handlers;
let forms;

const mockServer = express()
  .use(express.urlencoded())
  .all('/auth/:name', (request, response) => {
    forms[request.params.name] = request.body;
    handlers[request.params.name](response);
  })
  .listen(0, '127.0.0.1');
await once(mockServer, 'listening');

function createClient(timeoutMs = 10_000) {
  const baseUrl = `http://127.0.0.1:${mockServer.address().port}`;
  const identifiers = { bundleId: 'app.shirube', teamId: 'TEAM', keyId: 'KEY' };
  return createAppleClient(
    { baseUrl, timeoutMs, privateKey: clientKeys.privateKey, ...identifiers },
    clock,
  );
}

function signToken(claims = {}, privateKey = appleKeys.privateKey) {
  const header = { alg: 'RS256', kid: 'key-1' };
  return new SignJWT({ ...CLAIMS, ...claims }).setProtectedHeader(header).sign(privateKey);
}

async function verifyToken(identityToken = signToken(), client = createClient()) {
  return client.verifyCredential({
    identityToken: await identityToken,
    authorizationCode: 'code-1',
    nonce: 'raw-nonce',
  });
}

beforeEach(async () => {
  const tokens = { refresh_token: 'refresh-1', id_token: await signToken() };
  forms = {};
  handlers = {
    keys: (response) => response.json({ keys: [publicJwk] }),
    token: (response) => response.json(tokens),
    revoke: (response) => response.end(),
  };
});

afterAll(() => mockServer.close().closeAllConnections());

describe('verifyCredential', () => {
  it('returns the identity with a refresh token', async () => {
    expect(await verifyToken()).toEqual({
      subject: 'apple-user',
      verifiedEmail: 'aki@example.com',
      refreshToken: 'refresh-1',
    });
  });

  it('exchanges the code with an ES256 client secret', async () => {
    await verifyToken();

    expect(forms.token).toMatchObject({ grant_type: 'authorization_code', code: 'code-1' });
    const secret = await jwtVerify(forms.token.client_secret, clientKeys.publicKey, {
      currentDate: clock.now(),
    });
    expect(secret).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY' },
      payload: { iss: 'TEAM', sub: 'app.shirube', aud: APPLE_ISSUER },
    });
  });

  it.each([false, 'false', undefined])('drops an address with email_verified %j', async (value) => {
    expect((await verifyToken(signToken({ email_verified: value }))).verifiedEmail).toBeNull();
  });

  it.each([
    ['issuer', { iss: 'https://example.com' }],
    ['audience', { aud: 'other.app' }],
    ['expiry', { exp: CLAIMS.exp - 601 }],
    ['nonce', { nonce: 'raw-nonce' }],
    ['subject for the code', { sub: 'other-user' }],
  ])('refuses a token with the wrong %s', async (_, claims) => {
    expect(await verifyToken(signToken(claims))).toBeNull();
  });

  it('refuses a token that Apple did not sign', async () => {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const tokens = [signToken({}, privateKey), new UnsecuredJWT(CLAIMS).encode(), 'not a token'];

    expect(await Promise.all(tokens.map((token) => verifyToken(token)))).toEqual([
      null,
      null,
      null,
    ]);
  });

  it('refuses a code that was already used', async () => {
    handlers.token = (response) => response.status(400).json({ error: 'invalid_grant' });

    expect(await verifyToken()).toBeNull();
  });

  it.each([
    ['keys', 'fails', (response) => response.sendStatus(500)],
    ['token', 'fails', (response) => response.sendStatus(503)],
    ['token', 'is malformed', (response) => response.send('<html>')],
    [
      'token',
      'rejects the client',
      (response) => response.status(400).json({ error: 'invalid_client' }),
    ],
  ])('is unavailable when /auth/%s %s', async (name, _, handler) => {
    handlers[name] = handler;

    await expect(verifyToken()).rejects.toMatchObject({ status: 503, code: 'apple_unavailable' });
  });
});

describe('revokeToken', () => {
  it('revokes the refresh token', async () => {
    await createClient().revokeToken('refresh-1');

    expect(forms.revoke).toMatchObject({
      client_id: 'app.shirube',
      token: 'refresh-1',
      token_type_hint: 'refresh_token',
    });
  });

  it('is unavailable after the timeout', async () => {
    handlers.revoke = () => {};

    await expect(createClient(50).revokeToken('refresh-1')).rejects.toMatchObject({
      code: 'apple_unavailable',
    });
  });
});
