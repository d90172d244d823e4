import type { Climb } from '../../domain/climb/climb';
import type { NavigationAlert } from '../../domain/navigation/navigationState';
import { getNavigationStatus } from '../../domain/navigation/navigationStatus';
import type { Instant } from '../../domain/time/instant';
import { formatRoutePointName } from '../../i18n/formatName';
import { formatDistance } from '../../i18n/formatQuantity';
import { formatClockTime } from '../../i18n/formatTime';
import { i18n } from '../../i18n/i18n';
import type { LocalNotification } from '../../services/notifications';

export type ClimbNotificationKind =
  NavigationAlert | 'noFix' | 'overdue' | 'turnBackReminder' | 'writeFailed' | 'finishedRemotely';

type NotificationOptions = Pick<LocalNotification, 'id' | 'priority'> & { href?: string };

/** Kinds that describe the same condition share an id, so the latest replaces the other. */
export const CLIMB_NOTIFICATIONS: Record<ClimbNotificationKind, NotificationOptions> = {
  offRoute: { id: 'climb-route', priority: 'alert' },
  backOnRoute: { id: 'climb-route', priority: 'quiet' },
  sunset: { id: 'climb-sunset', priority: 'alert' },
  turnBack: { id: 'climb-turn-back', priority: 'alert' },
  turnBackReminder: { id: 'climb-turn-back-reminder', priority: 'alert' },
  turnedBack: { id: 'climb-direction', priority: 'alert' },
  turnBackUndone: { id: 'climb-direction', priority: 'quiet' },
  resumed: { id: 'climb-pause', priority: 'alert' },
  overnightStop: { id: 'climb-pause', priority: 'quiet' },
  leftByVehicle: { id: 'climb-pause', priority: 'alert' },
  arrived: { id: 'climb-arrival', priority: 'alert' },
  noFix: { id: 'climb-no-fix', priority: 'alert', href: '/settings/gps-tips' },
  overdue: { id: 'climb-overdue', priority: 'alert' },
  writeFailed: { id: 'climb-write-failed', priority: 'alert' },
  finishedRemotely: { id: 'climb-finished-remotely', priority: 'alert', href: '/records' },
};

function getTextValues(climb: Climb, now: Instant) {
  const { guidance, sunsetAt } = getNavigationStatus(climb.route, climb.navigation, now);
  const destination = guidance?.overnightStay?.routePoint ?? guidance?.destination;
  return {
    distance: formatDistance(guidance?.distanceFromRouteM ?? 0),
    name: destination ? formatRoutePointName(destination) : '',
    finish: guidance ? formatClockTime(guidance.finishEta) : '',
    sunset: sunsetAt === null ? '' : formatClockTime(sunsetAt),
    descent: formatClockTime(climb.plannedDescentAt),
  };
}

export function buildClimbNotification(
  kind: ClimbNotificationKind,
  climb: Climb,
  now: Instant,
): LocalNotification {
  const textKey = kind === 'turnBackReminder' ? 'turnBack' : kind;
  const values = getTextValues(climb, now);
  return {
    href: '/climb',
    ...CLIMB_NOTIFICATIONS[kind],
    title: i18n.t(`climb.alerts.${textKey}.title`, values),
    body: i18n.t(`climb.alerts.${textKey}.body`, values),
  };
}
