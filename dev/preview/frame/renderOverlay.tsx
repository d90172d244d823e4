import { createRoot } from 'react-dom/client';

import { RuntimeContext } from '../../../src/hooks/useRuntime';
import type { Runtime } from '../../../src/lib/runtime/createRuntime';
import { ControlPanel } from '../panel/ControlPanel';
import { SimulatorContext } from '../panel/simulatorContext';
import type { Simulator } from '../simulator/createSimulator';
import { phoneStore } from '../simulator/phoneStore';
import { NotificationBanner } from './NotificationBanner';
import { StatusBar } from './StatusBar';

/** Renders what belongs to the simulated phone and not to the app. */
export function renderOverlay(runtime: Runtime, simulator: Simulator): void {
  const container = document.body.appendChild(document.createElement('div'));
  createRoot(container).render(
    <RuntimeContext value={runtime}>
      <SimulatorContext value={simulator}>
        <StatusBar />
        {phoneStore.getState().hasControlPanel && (
          <>
            <NotificationBanner />
            <ControlPanel />
          </>
        )}
      </SimulatorContext>
    </RuntimeContext>,
  );
}
