import { phoneStore } from './phoneStore';
import { synchronizeClock } from './simulatedClock';

/** The app learns of the change only once the network is in its new state. */
export async function setAirplaneMode(isOn: boolean): Promise<void> {
  await activateNetworkWorker(isOn);
  phoneStore.setState({ isAirplaneModeOn: isOn });
  await synchronizeClock();
}

/** A service worker also blocks the requests that no service makes, such as those of images. */
async function activateNetworkWorker(isAirplaneModeOn: boolean): Promise<void> {
  const { serviceWorker } = navigator;
  const scriptUrl = `${window.location.origin}/airplane-mode-worker.js?isOn=${isAirplaneModeOn}`;
  const { installing, waiting } = await serviceWorker.register(scriptUrl);
  const worker = installing ?? waiting;
  if (!worker) return;

  await new Promise<void>((resolve) => {
    worker.addEventListener('statechange', () => {
      if (worker.state === 'activated' || worker.state === 'redundant') resolve();
    });
  });
}
