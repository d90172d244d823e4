import { createRuntime } from '../src/lib/runtime/createRuntime';
import { createFakeServices } from './fakes/createFakeServices';

const runtimes = [];

afterEach(() => runtimes.splice(0).forEach(killRuntime));

function killRuntime(runtime) {
  runtime.services.sqlite.killProcess();
  runtime.queryClient.clear();
}

/** Starts the whole app without a screen, on fake services; signed in when `user` is given. */
export async function startRuntime({ services = undefined, user = undefined } = {}) {
  const runtime = createRuntime(services ?? (await createFakeServices()));
  runtimes.push(runtime);
  await runtime.start();
  if (user) await runtime.session.signIn(user, `token-${user.id}`);
  return runtime;
}

/** Kills the process and launches it again on the same database, files and keychain. */
export function restartRuntime(runtime) {
  killRuntime(runtime);
  return startRuntime({ services: runtime.services });
}
