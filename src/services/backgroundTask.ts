/** Work that the system repeats, with a network connection, while the app is suspended or closed. */
export interface BackgroundTask {
  /**
   * Call it synchronously while the entry module loads: the task runs with no screen, and the app
   * can be ended as soon as the returned promise settles.
   */
  setHandler(handler: () => Promise<void>): void;
  /** Idempotent, and kept across launches. The system chooses the times, at least 15 min apart. */
  schedule(): Promise<void>;
  /** Idempotent. */
  cancel(): Promise<void>;
}
