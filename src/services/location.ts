import type { Fix } from '../domain/navigation/fix';
import type { PermissionStatus } from './permission';
import type { Unsubscribe } from './subscription';

/** The text of the ongoing Android notification that keeps background logging alive. */
export interface LoggingNotificationText {
  title: string;
  body: string;
}

export interface LocationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Returns false when location is switched off for the whole device. */
  isEnabled(): Promise<boolean>;
  /** Foreground fixes for display. They are never logged: their vertical datum can differ. */
  watchPosition(listener: (fix: Fix) => void): Unsubscribe;
  /** `headingDeg` is clockwise from true north. */
  watchHeading(listener: (headingDeg: number) => void): Unsubscribe;
  /**
   * Sets the receiver of logged fixes, which arrive late, in batches and possibly duplicated.
   * Call it synchronously while the entry module loads: the background task runs with no screen,
   * and can be ended as soon as the returned promise settles.
   */
  setLoggingHandler(handler: (fixes: Fix[]) => Promise<void>): void;
  /** Idempotent. Android rejects it while the app is in the background. */
  startLogging(notificationText: LoggingNotificationText): Promise<void>;
  stopLogging(): Promise<void>;
}
