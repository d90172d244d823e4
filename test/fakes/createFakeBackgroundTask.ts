export function createFakeBackgroundTask() {
  let taskHandler = null;
  let isScheduled = false;
  return {
    setHandler: (handler) => void (taskHandler = handler),
    schedule: async () => void (isScheduled = true),
    cancel: async () => void (isScheduled = false),
    isScheduled: () => isScheduled,
    /** Runs the task as the system does: only while it is scheduled. */
    run: async () => isScheduled && taskHandler(),
  };
}
