import { formatClockTime } from '../../../src/i18n/formatTime';
import { Section } from './controls';
import { usePhoneState, useSimulator } from './simulatorContext';

const MAX_LISTED_COUNT = 5;

export function NotificationsSection() {
  const { tapNotification } = useSimulator();
  const { shownNotifications, scheduledNotifications, openedSystemScreens } = usePhoneState();
  const latestFirst = shownNotifications.slice(-MAX_LISTED_COUNT).reverse();

  return (
    <Section title="Notifications">
      {latestFirst.length === 0 && <p>Off-route, sunset and overdue alerts appear here.</p>}
      {latestFirst.map(({ id, at, title, body, priority, href }) => (
        <button
          key={`${id}:${at}`}
          className={`notification ${priority}`}
          onClick={() => tapNotification(href)}
        >
          <strong>{title}</strong>
          <time>{formatClockTime(at)}</time>
          <span>{body}</span>
        </button>
      ))}
      {scheduledNotifications.map(({ id, at, title }) => (
        <p key={id}>
          Scheduled for {formatClockTime(at)}: {title}
        </p>
      ))}
      {openedSystemScreens.length > 0 && <p>System screen opened: {openedSystemScreens.at(-1)}</p>}
    </Section>
  );
}
