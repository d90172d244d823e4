import { expect, it } from 'vitest';

import { createSignedInUser } from '../../../test/createSignedInUser';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { createAuthenticator } from './createAuthenticator';

const server = await setUpTestServer();

it("answers each token of one batch with its own user's session", async () => {
  const first = await createSignedInUser(server);
  const second = await createSignedInUser(server);
  const authenticate = createAuthenticator(server.dataSource);
  const tokens = [second.sessionToken, 'unknown', first.sessionToken, second.sessionToken];

  const sessions = await Promise.all(tokens.map(authenticate));

  expect(sessions.map((session) => session?.userId)).toEqual([
    second.id,
    undefined,
    first.id,
    second.id,
  ]);
});
