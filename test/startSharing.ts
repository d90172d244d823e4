import { buildUser } from './builders/buildUser';
import { startRuntime } from './startRuntime';

/** Starts the app signed in, with a server that accepts sharing settings, climbs and positions. */
export async function startSharingRuntime(userFields = {}) {
  const user = buildUser(userFields);
  const runtime = await startRuntime({ user });
  const { api } = runtime.services;
  api.respond('put /account/sharing', ({ body }) => ({ ...user, ...body }));
  api.respond('put /climbs/{id}', ({ body }) => ({ state: body.state, endedAt: body.endedAt }));
  api.respond('put /live', { isStored: true, shareEnabled: true });
  return runtime;
}
