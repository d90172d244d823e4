import type { DevContext } from '../devContext';

/** Runs at every start of the dev server, so it must be idempotent. */
export const seedWeather: (context: DevContext) => Promise<void> = async () => {};
