import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Climb } from '../../domain/climb/climb';
import { getReminderTimes, REMINDER_KINDS, type ReminderKind } from '../../domain/climb/reminders';
import type { Instant } from '../../domain/time/instant';
import type { Services } from '../../services/services';
import { createCoalescedTask } from '../runtime/createCoalescedTask';
import { runInBackground } from '../runtime/runInBackground';
import {
  buildClimbNotification,
  CLIMB_NOTIFICATIONS,
  type ClimbNotificationKind,
} from './climbNotifications';
import type { ClimbStore } from './climbStore';

/** Shows the open climb's alerts, and keeps its reminders scheduled with the operating system. */
export function createClimbNotifier({ notifications, clock }: Services, store: ClimbStore) {
  /** Null after a cancellation. Absent after a launch, when the system's schedule is unknown. */
  const scheduledTimes = new Map<ReminderKind, Instant | null>();
  let hasWatchApp = false;
  let isRouteAlertCancelled = false;

  /** Shows only the last of the `kinds` that share an id: a late batch can hold a whole episode. */
  async function showAlerts(kinds: ClimbNotificationKind[], climb: Climb): Promise<void> {
    const kindsById = new Map(kinds.map((kind) => [CLIMB_NOTIFICATIONS[kind].id, kind]));
    const alerts = [...kindsById.values()].map((kind) => ({
      ...buildClimbNotification(kind, climb, clock.now()),
      // The watch app vibrates by itself, so a mirrored notification would be a second vibration.
      isOngoing: kind === 'offRoute' && hasWatchApp,
    }));
    if (alerts.some(({ priority }) => priority === 'alert')) {
      runInBackground('Haptic feedback', notificationAsync(NotificationFeedbackType.Warning));
    }
    await Promise.all(alerts.map((alert) => notifications.show(alert)));
  }

  async function setReminder(kind: ReminderKind, at: Instant | null, climb: Climb): Promise<void> {
    const now = clock.now();
    const scheduledAt = scheduledTimes.get(kind);
    // A past reminder has fired. Scheduling it would show it again on each launch.
    if (at === scheduledAt || (at !== null && at <= now)) return;

    // Cancelling also removes a reminder that has fired and no longer applies.
    const isPending = (scheduledAt ?? 0) > now;
    if (at === null || !isPending) await notifications.cancel(CLIMB_NOTIFICATIONS[kind].id);
    if (at !== null) await notifications.schedule(buildClimbNotification(kind, climb, now), at);
    scheduledTimes.set(kind, at);
  }

  /** A pause or a change of route ends an off-route episode without a "Back on route". */
  async function cancelStaleRouteAlert({ navigation }: Climb): Promise<void> {
    const isStale = navigation.offRoute.distanceFromRouteM === null;
    if (isStale && !isRouteAlertCancelled) {
      await notifications.cancel(CLIMB_NOTIFICATIONS.offRoute.id);
    }
    isRouteAlertCancelled = isStale;
  }

  async function cancelClimbNotifications(): Promise<void> {
    scheduledTimes.clear();
    const ids = new Set(Object.values(CLIMB_NOTIFICATIONS).map(({ id }) => id));
    ids.delete(CLIMB_NOTIFICATIONS.finishedRemotely.id);
    await Promise.all([...ids].map((id) => notifications.cancel(id)));
  }

  const syncReminders = createCoalescedTask(async () => {
    const { climb } = store.getState();
    if (!climb) return cancelClimbNotifications();
    const times = getReminderTimes(climb, clock.now());
    await Promise.all([
      cancelStaleRouteAlert(climb),
      ...REMINDER_KINDS.map((kind) => setReminder(kind, times[kind], climb)),
    ]);
  });

  function setHasWatchApp(value: boolean): void {
    hasWatchApp = value;
  }

  return { showAlerts, syncReminders, setHasWatchApp };
}
