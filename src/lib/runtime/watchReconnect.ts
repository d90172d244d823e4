import type { Connectivity } from '../../services/connectivity';
import type { Unsubscribe } from '../../services/subscription';

/** Calls `listener` each time the phone goes from offline to online. */
export function watchReconnect(connectivity: Connectivity, listener: () => void): Unsubscribe {
  return connectivity.watch((isOnline) => {
    if (isOnline) listener();
  });
}
