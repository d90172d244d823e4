import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { createSignedInUser } from '../../../test/createSignedInUser';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { startTestServer } from '../../../test/startTestServer';
import { deleteExpiredSignInCodes } from './emailCodeService';
import { RateLimitCounter } from './rateLimitCounter.entity';
import { consumeRateLimit, RATE_LIMITS } from './rateLimits';
import { SignInCode } from './signInCode.entity';
import { StoredSession } from './storedSession.entity';

const server = await setUpTestServer();
let email;

beforeEach(async () => {
  email = `${randomUUID()}@example.com`;
  await server.dataSource.manager.clear(RateLimitCounter);
});

function postRequest(body = { email }, target = server) {
  return target.http.post('/auth/email/request').send(body);
}

async function requestCode(body = { email }) {
  await postRequest(body).expect(204);
  return /\d{6}/.exec(server.fakes.mail.sentMails.at(-1).text)[0];
}

function verifyCode(code, address = email) {
  return server.http.post('/auth/email/verify').send({ email: address, code });
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

function signInWithApple(identityToken, fullName = null) {
  const body = { identityToken, authorizationCode: 'code', nonce: 'nonce', fullName };
  return server.http.post('/auth/apple').send(body);
}

describe('e-mail sign-in', () => {
  it('creates an account with sharing off and no name', async () => {
    const { body } = await verifyCode(await requestCode()).expect(200);

    const account = await server.http.get('/account').auth(body.sessionToken, { type: 'bearer' });

    expect(account.body).toEqual(body.user);
    expect(body.user).toMatchObject({ email, displayName: '', shareEnabled: false });
  });

  it('ignores case, surrounding spaces and full-width characters in the address', async () => {
    const user = await createSignedInUser(server, { email: 'aki@example.com' });
    const code = await requestCode({ email: ' AKI＠Example.com　' });

    const response = await verifyCode(code, 'Aki@example.com ');

    expect(response.body.user.id).toBe(user.id);
  });

  it('answers a request in the same way whether or not the account exists', async () => {
    const user = await createSignedInUser(server);

    const [known, unknown] = await Promise.all([postRequest({ email: user.email }), postRequest()]);

    expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
  });

  it.each([
    ['en', 'is your Shirube sign-in code'],
    ['ja', 'はShirubeの確認コードです'],
  ])('writes the mail in %s', async (language, expectedSubject) => {
    const code = await requestCode({ email, language });

    expect(server.fakes.mail.sentMails.at(-1).subject).toBe(`${code} ${expectedSubject}`);
  });

  it.each(['aki', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'refuses the address %j',
    async (address) => {
      expect((await postRequest({ email: address })).body.code).toBe('validation_failed');
    },
  );

  it('allows a retry after a wrong code', async () => {
    const code = await requestCode();

    expect((await verifyCode(getWrongCode(code))).body.code).toBe('code_invalid');
    expect((await verifyCode(code)).status).toBe(200);
  });

  it('accepts a code once, even from concurrent requests', async () => {
    const code = await requestCode();

    const responses = await Promise.all([verifyCode(code), verifyCode(code), verifyCode(code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it("refuses one address's code for another address", async () => {
    const code = await requestCode();

    expect((await verifyCode(code, 'other@example.com')).body.code).toBe('code_invalid');
  });

  it('refuses the right code after 5 wrong attempts', async () => {
    const code = await requestCode();
    await Promise.all(Array.from({ length: 5 }, () => verifyCode(getWrongCode(code))));

    expect((await verifyCode(code)).body.code).toBe('code_attempts_exceeded');
  });

  it('refuses a code after 10 minutes', async () => {
    const code = await requestCode();
    server.clock.advanceTime(10 * 60_000);

    expect((await verifyCode(code)).body.code).toBe('code_expired');
  });

  it('deletes the address of a code that was never used', async () => {
    await requestCode();
    server.clock.advanceTime(2 * 3_600_000);

    await deleteExpiredSignInCodes(server.context);

    expect(await server.dataSource.manager.existsBy(SignInCode, { email })).toBe(false);
  });

  it('stores no code in plain text', async () => {
    const code = await requestCode();

    const stored = await server.dataSource.manager.findOneByOrFail(SignInCode, { email });

    expect(Object.values(stored).join()).not.toContain(code);
  });

  it('limits the requests for one address across server processes', async () => {
    const secondServer = await startTestServer(server.context.config.databaseUrl);
    await Promise.all(Array.from({ length: 5 }, () => postRequest().expect(204)));

    const response = await postRequest({ email }, secondServer);
    await secondServer.stop();

    expect(response.body.code).toBe('rate_limited');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('limits the requests from one IP address', async () => {
    for (let index = 0; index < RATE_LIMITS.codesPerIp.requestCount; index++) {
      await consumeRateLimit(server.context, 'codesPerIp', '127.0.0.1');
    }

    expect((await postRequest()).status).toBe(429);
  });
});

describe('Apple sign-in', () => {
  it('keeps the name of the first sign-in, which Apple does not repeat', async () => {
    const first = await signInWithApple('fake-apple:first', 'Aki Tanaka');

    const second = await signInWithApple('fake-apple:first');

    expect(second.body.user).toEqual(first.body.user);
    expect(second.body.user).toMatchObject({ displayName: 'Aki Tanaka', authProvider: 'apple' });
  });

  it('opens the e-mail account that has the verified address', async () => {
    const user = await createSignedInUser(server);

    const response = await signInWithApple(`fake-apple:linked:${user.email.toUpperCase()}`);

    expect(response.body.user.id).toBe(user.id);
  });

  it('does not open the account of another Apple ID with the same address', async () => {
    const first = await signInWithApple(`fake-apple:owner:${email}`);

    const second = await signInWithApple(`fake-apple:successor:${email}`).expect(200);

    expect(second.body.user.id).not.toBe(first.body.user.id);
  });

  it('refuses a credential that Apple does not confirm', async () => {
    expect((await signInWithApple('forged')).body.code).toBe('apple_credential_invalid');
  });
});

describe('sessions', () => {
  it('stores no token in plain text', async () => {
    const user = await createSignedInUser(server);

    const sessions = await server.dataSource.manager.findBy(StoredSession, { userId: user.id });

    expect(sessions).toHaveLength(1);
    expect(JSON.stringify(sessions)).not.toContain(user.sessionToken);
  });

  it('revokes only the session that signs out', async () => {
    const user = await createSignedInUser(server, { email });
    const { sessionToken } = (await verifyCode(await requestCode())).body;

    await user.http.post('/auth/sign-out').expect(204);

    expect((await user.http.get('/account')).status).toBe(401);
    await server.http.get('/account').auth(sessionToken, { type: 'bearer' }).expect(200);
  });
});
