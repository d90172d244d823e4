/** 06:00 on 1 August in Japan. */
const DEFAULT_INSTANT = '2026-07-31T21:00:00.000Z';

export type TestClock = ReturnType<typeof createTestClock>;

/** A clock that moves only when a test moves it. */
export function createTestClock() {
  let nowMs = Date.parse(DEFAULT_INSTANT);
  return {
    now: () => new Date(nowMs),
    setTime(instant: Date | string) {
      nowMs = new Date(instant).getTime();
    },
    advanceTime(durationMs: number) {
      nowMs += durationMs;
    },
  };
}
