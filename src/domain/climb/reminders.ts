import { getNavigationStatus } from '../navigation/navigationStatus';
import { MINUTE_MS, type Instant } from '../time/instant';
import type { Climb } from './climb';
import { getFixDeadline } from './gpsSignal';

/** A fix raises the turn-back alert. The reminder follows only if none does: no GPS, or a pause. */
const TURN_BACK_REMINDER_DELAY_MS = MINUTE_MS;

export const REMINDER_KINDS = ['noFix', 'overdue', 'turnBackReminder'] as const;

export type ReminderKind = (typeof REMINDER_KINDS)[number];

function getTurnBackReminderTime({ route, navigation }: Climb, now: Instant): Instant | null {
  const { guidance, stageStartedAt } = getNavigationStatus(route, navigation, now);
  const turnBackAt = guidance?.daylight?.turnBackAt ?? null;
  const isAlertedInStage = (navigation.alertedSunsets.turnBack ?? 0) > stageStartedAt;
  return turnBackAt === null || isAlertedInStage ? null : turnBackAt + TURN_BACK_REMINDER_DELAY_MS;
}

/** Returns the time of each notification that must fire even if the app gets no further fix. */
export function getReminderTimes(climb: Climb, now: Instant): Record<ReminderKind, Instant | null> {
  return {
    noFix: getFixDeadline(climb),
    overdue: climb.plannedDescentAt,
    turnBackReminder: getTurnBackReminderTime(climb, now),
  };
}
