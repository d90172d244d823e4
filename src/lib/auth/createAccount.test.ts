import { waitFor } from '@testing-library/react-native';

import { buildPlan } from '../../../test/builders/buildPlan';
import { buildUser, OTHER_USER_ID } from '../../../test/builders/buildUser';
import { createApiError } from '../../../test/fakes/createFakeApi';
import { startClimb } from '../../../test/startClimb';
import { startRuntime } from '../../../test/startRuntime';
import { startSharingRuntime } from '../../../test/startSharing';

const user = buildUser();

const getUser = (runtime) => runtime.session.store.getState().user;
const listPlanOwners = (runtime) => runtime.database.getAll('SELECT user_id FROM plans');

describe('refreshing the profile', () => {
  it("stores the server's changes", async () => {
    const runtime = await startRuntime({ user });
    runtime.services.api.respond('get /account', { ...user, adsRemoved: true });

    await runtime.account.refreshUser();

    expect(getUser(runtime).adsRemoved).toBe(true);
  });

  it('keeps a sharing switch that is still unsent', async () => {
    const runtime = await startRuntime({ user: { ...user, shareEnabled: true } });
    await runtime.sharing.setEnabled(false);
    runtime.services.api.respond('get /account', { ...user, shareEnabled: true });

    await runtime.account.refreshUser();

    expect(getUser(runtime).shareEnabled).toBe(false);
  });

  it('ignores a response that predates a change made during the request', async () => {
    const runtime = await startSharingRuntime();
    runtime.services.api.respond('get /account', async () => {
      await runtime.sharing.setEnabled(true);
      await runtime.uploads.flushAll();
      return user;
    });

    await runtime.account.refreshUser();

    expect(getUser(runtime).shareEnabled).toBe(true);
  });
});

describe('signing out', () => {
  it('works offline', async () => {
    const runtime = await startRuntime({ user });
    runtime.services.connectivity.setOnline(false);

    await runtime.account.signOut();

    expect(getUser(runtime)).toBeNull();
  });

  it('tells the server that the sharing of the open climb has stopped', async () => {
    const runtime = await startSharingRuntime({ shareEnabled: true });
    await startClimb(runtime);

    await runtime.account.signOut();

    expect(runtime.services.api.getRequests('put /account/sharing')).toMatchObject([
      { body: { shareEnabled: false } },
    ]);
  });

  it('keeps sharing off after an offline sign-out and the next sign-in', async () => {
    const runtime = await startSharingRuntime({ shareEnabled: true });
    const { api, connectivity } = runtime.services;
    await startClimb(runtime);
    connectivity.setOnline(false);
    await runtime.account.signOut();
    connectivity.setOnline(true);
    api.respond('post /auth/email/verify', {
      user: { ...user, shareEnabled: true },
      sessionToken: 'new-token',
    });

    await runtime.account.signInWithCode(user.email, '123456');

    expect(getUser(runtime).shareEnabled).toBe(false);
  });
});

describe('deleting the account', () => {
  it("removes its data from the phone and keeps another account's", async () => {
    const runtime = await startRuntime({ user: buildUser({ id: OTHER_USER_ID }) });
    await runtime.plans.createPlan(buildPlan());
    await runtime.session.signIn(user, 'token');
    await startClimb(runtime);
    runtime.services.api.respond('delete /account');

    await runtime.account.deleteAccount();

    expect(await listPlanOwners(runtime)).toEqual([{ user_id: OTHER_USER_ID }]);
    expect(await runtime.database.getAll('SELECT id FROM climbs')).toEqual([]);
    expect(getUser(runtime)).toBeNull();
  });

  it('removes nothing when the server is unreachable', async () => {
    const runtime = await startRuntime({ user });
    await runtime.plans.createPlan(buildPlan());

    await expect(runtime.account.deleteAccount()).rejects.toThrow();

    expect(await listPlanOwners(runtime)).toEqual([{ user_id: user.id }]);
  });

  it('removes its data when the response was lost and the token is then refused', async () => {
    const runtime = await startRuntime({ user });
    await runtime.plans.createPlan(buildPlan());
    await expect(runtime.account.deleteAccount()).rejects.toThrow();
    runtime.services.api.respond('get /account', createApiError(401, 'unauthorized'));

    await expect(runtime.account.refreshUser()).rejects.toThrow();

    await waitFor(async () => expect(await listPlanOwners(runtime)).toEqual([]));
  });

  it('keeps its data on a 401 once a refresh has shown that the request never arrived', async () => {
    const runtime = await startRuntime({ user });
    await runtime.plans.createPlan(buildPlan());
    await expect(runtime.account.deleteAccount()).rejects.toThrow();
    runtime.services.api.respond('get /account', user);
    await runtime.account.refreshUser();
    runtime.services.api.respond('get /account', createApiError(401, 'unauthorized'));

    await expect(runtime.account.refreshUser()).rejects.toThrow();
    await runtime.uploads.flushAll();

    expect(await listPlanOwners(runtime)).toEqual([{ user_id: user.id }]);
  });
});
