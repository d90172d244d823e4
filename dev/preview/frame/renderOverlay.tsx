import { createRoot } from 'react-dom/client';

import { RuntimeContext } from '../../../src/hooks/useRuntime';
import type { Runtime } from '../../../src/lib/runtime/createRuntime';
import { StatusBar } from './StatusBar';

/** Renders what belongs to the simulated phone and not to the app. */
export function renderOverlay(runtime: Runtime): void {
  const container = document.body.appendChild(document.createElement('div'));
  createRoot(container).render(
    <RuntimeContext value={runtime}>
      <StatusBar />
    </RuntimeContext>,
  );
}
