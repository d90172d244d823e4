import type { Instant } from '../domain/time/instant';
import type { PermissionStatus } from './permission';
import type { Unsubscribe } from './subscription';

export interface LocalNotification {
  /** A notification replaces the shown or scheduled one that has the same id. */
  id: string;
  title: string;
  body: string;
  /** `alert` sounds, vibrates and is time sensitive; `quiet` does none of these. */
  priority: 'alert' | 'quiet';
  /** Android keeps it until it is replaced, cancelled or tapped, and mirrors it to no watch. */
  isOngoing?: boolean;
  /** The app route that a tap opens. */
  href: string;
}

export interface NotificationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  show(notification: LocalNotification): Promise<void>;
  /** Shows the notification at once when `at` is not in the future. */
  schedule(notification: LocalNotification, at: Instant): Promise<void>;
  /** Removes the scheduled and the shown notification with this id. */
  cancel(id: string): Promise<void>;
  /** Also reports the tap that launched the app. */
  watchTaps(listener: (href: string) => void): Unsubscribe;
}
