import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '../services/backgroundTask';

const TASK_NAME = 'shirube-uploads';

/** The shortest interval that the systems allow. The default is 12 hours on iOS and 24 on Android. */
const MINIMUM_INTERVAL_MIN = 15;

/** Call it while the entry module loads: an event for an undefined task unregisters that task. */
export function createDeviceBackgroundTask(): BackgroundTask {
  let taskHandler: (() => Promise<void>) | null = null;

  // The task manager logs a rejection, and both systems schedule the next run whatever the result.
  defineTask(TASK_NAME, async () => {
    if (!taskHandler) throw new Error(`The task ${TASK_NAME} ran before setHandler was called`);
    await taskHandler();
    return BackgroundTaskResult.Success;
  });

  return {
    setHandler(handler) {
      taskHandler = handler;
    },
    schedule: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }),
    cancel: () => unregisterTaskAsync(TASK_NAME),
  };
}
