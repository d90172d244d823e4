import type { BackgroundTask } from '../../services/backgroundTask';
import { createCoalescedTask } from '../runtime/createCoalescedTask';
import { runInBackground } from '../runtime/runInBackground';

/**
 * Returns a function that schedules or cancels `backgroundTask`. Each run of the task launches the
 * app, so it is scheduled only while there is something to send.
 */
export function createBackgroundScheduler(
  backgroundTask: BackgroundTask,
): (hasSendableUploads: boolean) => void {
  let shouldBeScheduled = false;
  /** Undefined after a launch, when the system's schedule is unknown. */
  let isScheduled: boolean | undefined;

  const syncSchedule = createCoalescedTask(async () => {
    const isScheduling = shouldBeScheduled;
    if (isScheduling === isScheduled) return;
    await (isScheduling ? backgroundTask.schedule() : backgroundTask.cancel());
    isScheduled = isScheduling;
  });

  return (hasSendableUploads) => {
    shouldBeScheduled = hasSendableUploads;
    runInBackground('Scheduling the background task', syncSchedule());
  };
}
