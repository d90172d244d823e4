export function createFakeNotifications() {
  const tapListeners = new Set();

  const notifications = {
    permission: 'granted',
    permissionAfterRequest: 'granted',
    /** Every notification shown so far, in order. */
    shown: [],
    /** Scheduled notifications by id, each with its `at`. */
    scheduled: new Map(),

    getPermission: async () => notifications.permission,
    requestPermission: async () =>
      (notifications.permission = notifications.permissionAfterRequest),
    show: async (notification) => void notifications.shown.push(notification),
    schedule: async (notification, at) =>
      void notifications.scheduled.set(notification.id, { ...notification, at }),
    cancel: async (id) => void notifications.scheduled.delete(id),
    watchTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },

    emitTap: (href) => tapListeners.forEach((listener) => listener(href)),
  };
  return notifications;
}
