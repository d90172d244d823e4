export function createFakeLocation() {
  const positionListeners = new Set();
  const headingListeners = new Set();
  let loggingHandler = null;

  const location = {
    permission: 'granted',
    /** The user's answer to the permission prompt. */
    permissionAfterRequest: 'granted',
    isSwitchedOn: true,
    isLogging: false,

    getPermission: async () => location.permission,
    requestPermission: async () => (location.permission = location.permissionAfterRequest),
    isEnabled: async () => location.isSwitchedOn,
    watchPosition: (listener) => addListener(positionListeners, listener),
    watchHeading: (listener) => addListener(headingListeners, listener),
    setLoggingHandler: (handler) => (loggingHandler = handler),
    startLogging: async () => void (location.isLogging = true),
    stopLogging: async () => void (location.isLogging = false),

    /** Delivers `fixes` to the foreground watchers and, while logging, to the background task. */
    async emitFixes(fixes) {
      fixes.forEach((fix) => positionListeners.forEach((listener) => listener(fix)));
      if (location.isLogging) await loggingHandler(fixes);
    },
    emitHeading: (headingDeg) => headingListeners.forEach((listener) => listener(headingDeg)),
  };
  return location;
}

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
