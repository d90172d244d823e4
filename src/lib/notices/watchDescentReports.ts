import { DESCENT_REPORT_LATE_MS } from '../../domain/plan/noticeStatus';
import type { Instant } from '../../domain/time/instant';
import { i18n } from '../../i18n/i18n';
import type { Core } from '../runtime/core';
import { createCoalescedTask } from '../runtime/createCoalescedTask';
import { runInBackground } from '../runtime/runInBackground';
import type { UploadQueue } from '../uploads/createUploadQueue';

const NOTIFICATION_ID = 'descent-report-unsent';

/**
 * Keeps a reminder scheduled while a descent report is queued. A suspended app shows no banner,
 * and retries only when the system runs its background task, which can be never.
 */
export function watchDescentReports({
  services: { notifications, clock },
  uploads,
}: Core & { uploads: UploadQueue }): void {
  /** Undefined after a launch, when the system's schedule is unknown. */
  let scheduledAt: Instant | null | undefined;

  const syncReminder = createCoalescedTask(async () => {
    const queue = uploads.store.getState();
    const report = queue.uploads.find(({ kind }) => kind === 'descentReport');
    const queuedAt = report?.createdAt ?? queue.otherAccountReportAt;
    const at = queuedAt === null ? null : queuedAt + DESCENT_REPORT_LATE_MS;
    if (at === scheduledAt) return;

    if (at === null) await notifications.cancel(NOTIFICATION_ID);
    // A past reminder has fired. Scheduling it would show it again on each launch.
    else if (at > clock.now()) {
      const title = i18n.t('notice.descent.failedTitle');
      const body = i18n.t('notice.descent.lateMessage');
      await notifications.schedule(
        { id: NOTIFICATION_ID, title, body, priority: 'alert', href: '/plans' },
        at,
      );
    }
    scheduledAt = at;
  });

  uploads.store.subscribe(() => runInBackground('Scheduling the descent reminder', syncReminder()));
}
