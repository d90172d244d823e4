import { waitFor } from '@testing-library/react-native';

import { buildUser, OTHER_USER_ID } from '../../../test/builders/buildUser';
import { createApiError } from '../../../test/fakes/createFakeApi';
import { restartRuntime, startRuntime } from '../../../test/startRuntime';

const user = buildUser();

it('restores the account and its token after a restart', async () => {
  const { session } = await restartRuntime(await startRuntime({ user }));

  expect(await session.getAuthorization()).toMatchObject({
    userId: user.id,
    sessionToken: `token-${user.id}`,
  });
});

it('stays signed in when the keychain cannot be read', async () => {
  const runtime = await startRuntime({ user });
  runtime.services.tokenStore.read.mockRejectedValue(new Error('keychain locked'));
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { session } = await restartRuntime(runtime);

  await expect(session.getAuthorization()).rejects.toThrow('keychain locked');

  expect(session.store.getState().status).toBe('signedIn');
});

it("keeps the account's data visible after a 401", async () => {
  const { session, services } = await startRuntime({ user });
  services.api.respond('get /things', createApiError(401, 'unauthorized'));
  const { api } = await session.requireAuthorization();

  await expect(api.request('get', '/things', {})).rejects.toThrow();

  expect(session.store.getState()).toEqual({ status: 'expired', user });
});

it('ignores a 401 for the token of an earlier session', async () => {
  const { session, services } = await startRuntime({ user });
  services.api.respond('get /things', createApiError(401, 'unauthorized'));
  const { api } = await session.requireAuthorization();
  await session.signIn(user, 'new-token');

  await expect(api.request('get', '/things', {})).rejects.toThrow();

  expect(session.store.getState().status).toBe('signedIn');
});

describe('revoking the token of a sign-out', () => {
  const SIGN_OUT = 'post /auth/sign-out';

  async function signOutWithoutServer() {
    const runtime = await startRuntime({ user });
    await runtime.session.signOut();
    await waitFor(() => expect(runtime.services.api.getRequests(SIGN_OUT)).toHaveLength(1));
    return runtime;
  }

  const waitForTokenRemoval = ({ services }) =>
    waitFor(async () => expect(await services.tokenStore.read()).toBeNull());

  it.each([
    ['revokes it', undefined],
    ['has already revoked it', createApiError(401, 'unauthorized')],
  ])('removes it when the server %s', async (_, response) => {
    const runtime = await startRuntime({ user });
    runtime.services.api.respond(SIGN_OUT, response);

    await runtime.session.signOut();

    await waitForTokenRemoval(runtime);
  });

  it('does not use it for anything else', async () => {
    const { session } = await restartRuntime(await signOutWithoutServer());

    expect(await session.getAuthorization()).toBeNull();
  });

  it.each([
    ['on reconnecting', (runtime) => runtime.services.connectivity.setOnline(true)],
    ['at the next launch', restartRuntime],
  ])('tries again %s', async (_, triggerRetry) => {
    const runtime = await signOutWithoutServer();
    runtime.services.api.respond(SIGN_OUT);

    await triggerRetry(runtime);

    await waitForTokenRemoval(runtime);
    expect(runtime.services.api.getRequests(SIGN_OUT)[1].sessionToken).toBe(`token-${user.id}`);
  });

  it('revokes the old token and keeps the new one at the next sign-in', async () => {
    const { session, services } = await signOutWithoutServer();
    services.api.respond(SIGN_OUT);

    const signIn = session.signIn(user, 'new-token');
    services.connectivity.setOnline(true);
    await signIn;

    expect(services.api.getRequests(SIGN_OUT).slice(1)).toMatchObject([
      { sessionToken: `token-${user.id}` },
    ]);
    expect(await services.tokenStore.read()).toBe('new-token');
  });
});

it('ignores a profile update for an account that is no longer current', async () => {
  const { session, database } = await startRuntime({ user });

  await database.runTransaction((transaction) =>
    session.updateUser(transaction, OTHER_USER_ID, { displayName: 'Other' }),
  );

  expect(session.store.getState().user).toEqual(user);
});
