import type { Runtime } from '../../src/lib/runtime/createRuntime';
import { registerApp } from '../../src/registerApp';
import { renderOverlay } from './frame/renderOverlay';
import { createPreviewServices } from './services/createPreviewServices';
import { createMovement } from './simulator/createMovement';
import { createSimulator, type Simulator } from './simulator/createSimulator';
import { findFollowedRoute } from './simulator/findFollowedRoute';
import { completeReset, isResetRequested } from './simulator/resetPhone';
import { seedDemoPlans } from './simulator/seedDemoPlans';
import { synchronizeClock } from './simulator/simulatedClock';
import { startTicker } from './simulator/startTicker';

declare global {
  interface Window {
    /** For the browser tests and the browser's console. */
    runtime: Runtime;
    simulator: Simulator;
  }
}

export async function startPreview(): Promise<void> {
  if (isResetRequested()) return completeReset();
  await synchronizeClock();
  const { runtime, startup } = registerApp(createPreviewServices());
  await startup;
  // Without the server there are no demo plans yet, and the next launch tries again.
  await seedDemoPlans(runtime).catch((error) => console.warn('Seeding demo plans failed', error));

  const movement = createMovement(() => findFollowedRoute(runtime));
  window.runtime = runtime;
  window.simulator = createSimulator(runtime, movement);
  renderOverlay(runtime, window.simulator);
  startTicker(movement);
}
