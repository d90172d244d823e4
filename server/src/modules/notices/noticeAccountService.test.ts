import { beforeEach, expect, it } from 'vitest';

import { REFUSED_NOTICE_PASSWORD } from '../../../dev/fakes/createFakeNoticeProvider';
import { createSignedInUser, type SignedInUser } from '../../../test/createSignedInUser';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();
let user: SignedInUser;

const linkAccount = (password = 'secret-password') =>
  user.http.put('/notice-account').send({ email: user.email, password });
const isLinked = async () => (await user.http.get('/account')).body.noticeAccountLinked;

beforeEach(async () => {
  user = await createSignedInUser(server);
  await linkAccount().expect(204);
});

it('shows the link in the profile until it is unlinked', async () => {
  expect(await isLinked()).toBe(true);

  await user.http.delete('/notice-account').expect(204);

  expect(await isLinked()).toBe(false);
});

it.each(['ａｏｉ＠example.com', 'aoi..mori@example.com'])(
  'accepts the address %s',
  async (email) => {
    await user.http.put('/notice-account').send({ email, password: 'secret' }).expect(204);
  },
);

it('refuses a wrong password without ending the session', async () => {
  const { body } = await linkAccount(REFUSED_NOTICE_PASSWORD).expect(422);

  expect(body.code).toBe('notice_credentials_refused');
  await user.http.get('/account').expect(200);
});

it('limits attempts', async () => {
  for (let count = 1; count < 10; count++) await linkAccount(REFUSED_NOTICE_PASSWORD).expect(422);

  await linkAccount().expect(429);
});

it('keeps the password out of the log', () => {
  expect(server.logLines.join('')).not.toContain('secret-password');
});
