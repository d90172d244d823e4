/** Returns the instant of a clock time, such as 05:30, in Japan on the day of the test plans. */
export function parseJapanTime(clockTime: string): number {
  return Date.parse(`2027-10-09T${clockTime}:00+09:00`);
}
