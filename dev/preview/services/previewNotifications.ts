import type { NotificationService } from '../../../src/services/notifications';
import { phoneStore, type TimedNotification } from '../simulator/phoneStore';
import { simulatedClock } from '../simulator/simulatedClock';
import { requestPreviewPermission } from './previewPermissions';

const MAX_SHOWN_COUNT = 50;

const tapListeners = new Set<(href: string) => void>();

function removeScheduled(id: string): void {
  phoneStore.setState(({ scheduledNotifications }) => ({
    scheduledNotifications: scheduledNotifications.filter((scheduled) => scheduled.id !== id),
  }));
}

function showNotification(notification: TimedNotification): void {
  removeScheduled(notification.id);
  if (phoneStore.getState().notificationPermission !== 'granted') return;
  phoneStore.setState(({ shownNotifications }) => ({
    shownNotifications: [...shownNotifications, notification].slice(-MAX_SHOWN_COUNT),
  }));
}

export function showDueNotifications(): void {
  const now = simulatedClock.now();
  const { scheduledNotifications } = phoneStore.getState();
  scheduledNotifications.filter(({ at }) => at <= now).forEach(showNotification);
}

export function tapNotification(href: string): void {
  tapListeners.forEach((listener) => listener(href));
}

/** `shownNotifications` is a log, so cancelling a notification leaves its entry there. */
export const previewNotifications: NotificationService = {
  getPermission: async () => phoneStore.getState().notificationPermission,
  requestPermission: () => requestPreviewPermission('notificationPermission'),
  show: async (notification) => showNotification({ ...notification, at: simulatedClock.now() }),

  async schedule(notification, at) {
    removeScheduled(notification.id);
    phoneStore.setState(({ scheduledNotifications }) => ({
      scheduledNotifications: [...scheduledNotifications, { ...notification, at }],
    }));
    if (at <= simulatedClock.now()) showDueNotifications();
  },

  cancel: async (id) => removeScheduled(id),

  watchTaps(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
