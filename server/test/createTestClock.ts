/** 06:00 on 1 August in Japan. */
const DEFAULT_INSTANT = '2026-07-31T21:00:00.000Z';

export type TestClock = ReturnType<typeof createTestClock>;

/** Returns the instant of a clock time in Japan, on the test clock's day or `dayOffset` later. */
export function getJapanTime(clockTime: string, dayOffset = 0): string {
  const instantMs = Date.parse(`2026-08-01T${clockTime}:00+09:00`) + dayOffset * 86_400_000;
  return new Date(instantMs).toISOString();
}

/** A clock that moves only when a test moves it. */
export function createTestClock() {
  let nowMs = Date.parse(DEFAULT_INSTANT);
  return {
    now: () => new Date(nowMs),
    setTime(instant: Date | string) {
      nowMs = new Date(instant).getTime();
    },
    setJapanTime(clockTime: string, dayOffset = 0) {
      nowMs = Date.parse(getJapanTime(clockTime, dayOffset));
    },
    advanceTime(durationMs: number) {
      nowMs += durationMs;
    },
  };
}
