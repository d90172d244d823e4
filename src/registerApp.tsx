import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { RuntimeProvider } from './components/common/RuntimeProvider';
import { StartupGate } from './components/common/StartupGate';
import { createRuntime, type Runtime } from './lib/runtime/createRuntime';
import { runInBackground } from './lib/runtime/runInBackground';
import type { Services } from './services/services';

/** Starts the app on `services`. It runs while the entry module loads, with or without a screen. */
export function registerApp(services: Services): { runtime: Runtime; startup: Promise<void> } {
  const runtime = createRuntime(services);
  const startup = runtime.start();
  runInBackground('Startup', startup);
  const routes = require.context('../app', true, /\.tsx$/);

  registerRootComponent(function App() {
    return (
      <RuntimeProvider runtime={runtime}>
        <StartupGate startup={startup}>
          <ExpoRoot context={routes} />
        </StartupGate>
      </RuntimeProvider>
    );
  });
  return { runtime, startup };
}
