import { i18n } from '../../i18n/i18n';
import type { LocationService } from '../../services/location';
import { createCoalescedTask } from '../runtime/createCoalescedTask';
import type { ClimbStore } from './climbStore';

/** Returns a function that makes the device log fixes exactly while a climb is open. */
export function createLoggingControl(location: LocationService, store: ClimbStore) {
  async function startLogging(): Promise<void> {
    try {
      await location.startLogging({
        title: i18n.t('climb.alerts.logging.title'),
        body: i18n.t('climb.alerts.logging.body'),
      });
      store.setState({ hasLoggingFailed: false });
    } catch (error) {
      console.warn('Starting background logging failed', error);
      store.setState({ hasLoggingFailed: true });
    }
  }

  // Logging continues through a pause, so that walking on can resume the climb.
  return createCoalescedTask(() =>
    store.getState().climb ? startLogging() : location.stopLogging(),
  );
}
