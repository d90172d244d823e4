import { useEffect, useState } from 'react';

import { tapNotification } from '../services/previewNotifications';
import { phoneStore, type TimedNotification } from '../simulator/phoneStore';

const DISPLAY_DURATION_MS = 4000;

/** Shows each new alert briefly over the app, as a phone does. */
export function NotificationBanner() {
  const [notification, setNotification] = useState<TimedNotification | null>(null);

  useEffect(
    () =>
      phoneStore.subscribe(({ shownNotifications }, previous) => {
        const latest = shownNotifications.at(-1);
        const isNew = shownNotifications !== previous.shownNotifications;
        if (isNew && latest?.priority === 'alert') setNotification(latest);
      }),
    [],
  );

  useEffect(() => {
    const timer = setTimeout(() => setNotification(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) return null;
  return (
    <button
      className="notification notification-banner"
      onClick={() => {
        tapNotification(notification.href);
        setNotification(null);
      }}
    >
      <strong>{notification.title}</strong>
      <span>{notification.body}</span>
    </button>
  );
}
