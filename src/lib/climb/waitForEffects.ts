import { SECOND_MS } from '../../domain/time/instant';
import { runInBackground } from '../runtime/runInBackground';

/** Android gives a background job 15 s. */
export const EFFECT_TIMEOUT_MS = 8 * SECOND_MS;

/** Resolves when all `effects` have settled or after EFFECT_TIMEOUT_MS, and logs their failures. */
export function waitForEffects(effects: Promise<unknown>[]): Promise<void> {
  effects.forEach((effect) => runInBackground('An effect of the climb', effect));
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, EFFECT_TIMEOUT_MS);
    void Promise.allSettled(effects).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}
