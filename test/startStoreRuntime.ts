import { buildEntitlements } from './builders/buildForecast';
import { buildUser } from './builders/buildUser';
import { createFakeServices } from './fakes/createFakeServices';
import { startRuntime } from './startRuntime';

/** Starts the app with a store that accepts every purchase, and returns it with its services. */
export async function startStoreRuntime({ user = buildUser(), hasStore = true } = {}) {
  const billing = {
    purchase: jest.fn(async () => ({ status: 'purchased', receipt: 'receipt' })),
    restore: jest.fn(async () => []),
  };
  const services = await createFakeServices({ billing: hasStore ? billing : null });
  services.api.respond('get /entitlements', buildEntitlements());
  return { ...services, runtime: await startRuntime({ services, user }) };
}
