import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { SECOND_MS } from '../domain/time/instant';
import { i18n } from '../i18n/i18n';
import type { LocalNotification, NotificationService } from '../services/notifications';
import { toPermissionStatus } from './toPermissionStatus';

const ALERT_VIBRATION_PATTERN_MS = [0, 600, 200, 600, 200, 600];
/** iOS throws for a date that has passed by the time that native code reads it. */
const MIN_SCHEDULE_LEAD_MS = 2 * SECOND_MS;

/** The channel ids are the priorities. Android keeps a channel's settings and renames it only. */
async function saveAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('alert', {
    name: i18n.t('device.notificationChannels.alert'),
    importance: Notifications.AndroidImportance.MAX,
    enableVibrate: true,
    vibrationPattern: ALERT_VIBRATION_PATTERN_MS,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  });
  await Notifications.setNotificationChannelAsync('quiet', {
    name: i18n.t('device.notificationChannels.quiet'),
    importance: Notifications.AndroidImportance.LOW,
    enableVibrate: false,
    sound: null,
  });
}

function toContent({ title, body, priority, href, isOngoing = false }: LocalNotification) {
  const isAlert = priority === 'alert';
  return {
    title,
    body,
    data: { href, priority },
    sound: isAlert,
    sticky: isOngoing,
    interruptionLevel: isAlert ? 'timeSensitive' : 'passive',
  } satisfies Notifications.NotificationContentInput;
}

export function createDeviceNotifications(): NotificationService {
  let channelLanguage: string | null = null;

  // Without a handler, a notification raised in the foreground is discarded.
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isAlert = request.content.data?.priority === 'alert';
      return {
        shouldShowBanner: isAlert,
        shouldShowList: true,
        shouldPlaySound: isAlert,
        shouldSetBadge: false,
      };
    },
  });

  async function prepareChannels(): Promise<void> {
    if (channelLanguage === i18n.language) return;
    await saveAndroidChannels();
    channelLanguage = i18n.language;
  }

  async function show(notification: LocalNotification): Promise<void> {
    await prepareChannels();
    await Notifications.cancelScheduledNotificationAsync(notification.id);
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: toContent(notification),
      trigger: Platform.OS === 'android' ? { channelId: notification.priority } : null,
    });
  }

  return {
    async getPermission() {
      const status = toPermissionStatus(await Notifications.getPermissionsAsync());
      // Android 13 and later report a permission that was never requested as denied.
      return Platform.OS === 'android' && status === 'denied' ? 'undetermined' : status;
    },

    async requestPermission() {
      // Android 13 shows its prompt only once the app has a channel.
      await prepareChannels();
      const ios = { allowAlert: true, allowSound: true, allowBadge: false };
      return toPermissionStatus(await Notifications.requestPermissionsAsync({ ios }));
    },

    show,

    async schedule(notification, at) {
      if (at < Date.now() + MIN_SCHEDULE_LEAD_MS) return show(notification);
      await prepareChannels();
      await Notifications.scheduleNotificationAsync({
        identifier: notification.id,
        content: toContent(notification),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: notification.priority,
        },
      });
    },

    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },

    watchTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const href = response?.notification.request.content.data?.href;
        if (typeof href !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(href);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
