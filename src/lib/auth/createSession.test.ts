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

it('removes the token on sign-out', async () => {
  const { session, services } = await startRuntime({ user });

  await session.signOut();

  expect(await services.tokenStore.read()).toBeNull();
});

it('ignores a profile update for an account that is no longer current', async () => {
  const { session, database } = await startRuntime({ user });

  await database.runTransaction((transaction) =>
    session.updateUser(transaction, OTHER_USER_ID, { displayName: 'Other' }),
  );

  expect(session.store.getState().user).toEqual(user);
});
