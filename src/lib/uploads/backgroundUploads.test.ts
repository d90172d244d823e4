import { waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../test/builders/buildUser';
import { createApiError } from '../../../test/fakes/createFakeApi';
import { fileNewPlan } from '../../../test/filePlan';
import { deliverFix, startClimb } from '../../../test/startClimb';
import { startRuntime } from '../../../test/startRuntime';
import { startSharingRuntime } from '../../../test/startSharing';
import { createNetworkError } from '../../api/apiError';
import { formatIsoInstant } from '../../domain/time/instant';
import { createRuntime } from '../runtime/createRuntime';

const user = buildUser();

async function finishWithoutSignal() {
  const runtime = await startSharingRuntime({ shareEnabled: true, noticeAccountLinked: true });
  await startClimb(runtime, { plan: await fileNewPlan(runtime) });
  runtime.services.connectivity.setOnline(false);
  await deliverFix(runtime);
  await runtime.climb.finish();
  await runtime.uploads.flushAll();
  return runtime;
}

async function renameUser(response) {
  const runtime = await startRuntime({ user });
  runtime.services.api.respond('patch /account', response);
  await runtime.account.saveDisplayName(user.id, 'Renamed');
  return runtime;
}

it('sends the descent report and the last position when the task launches a closed app', async () => {
  const { services } = await finishWithoutSignal();
  services.sqlite.killProcess();
  services.connectivity.setOnline(true);

  void createRuntime(services).start();
  await services.backgroundTask.run();

  expect(services.api.getRequests('post /plans/{id}/descent')).toHaveLength(1);
  expect(services.api.getRequests('put /live').at(-1).body.at).toBe(
    formatIsoInstant(services.clock.now()),
  );
});

it('stays scheduled after a run without signal', async () => {
  const { backgroundTask } = (await finishWithoutSignal()).services;

  await backgroundTask.run();

  expect(backgroundTask.isScheduled()).toBe(true);
});

it('repeats a request that was in flight when the app was suspended', async () => {
  let failRequest;
  const { services, uploads } = await renameUser(
    () => new Promise((_, reject) => (failRequest = reject)),
  );
  await waitFor(() => expect(failRequest).toBeDefined());
  services.api.respond('patch /account');

  const run = services.backgroundTask.run();
  await new Promise(setImmediate);
  failRequest(createNetworkError('The connection was lost'));
  await run;

  expect(uploads.store.getState().uploads).toEqual([]);
});

it.each([
  ['the queue is empty', undefined],
  ['only a refused upload is left', createApiError(422, 'validation_failed')],
  ['the session has expired', createApiError(401, 'unauthorized')],
])('is cancelled when %s', async (_, response) => {
  const { services, uploads } = await renameUser(createNetworkError('timeout'));
  await uploads.flushAll();
  expect(services.backgroundTask.isScheduled()).toBe(true);
  services.api.respond('patch /account', response);

  await services.backgroundTask.run();

  expect(services.backgroundTask.isScheduled()).toBe(false);
});
