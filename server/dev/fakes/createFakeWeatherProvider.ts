import type { ProviderDependencies } from '../../src/context';
import { getJapanDate } from '../../src/modules/weather/getJapanDate';
import type { WeatherProvider } from '../../src/providers/weather/weatherProvider';

const DAY_MS = 86_400_000;
const MEMBERSHIP_DURATION_MS = 365 * DAY_MS;
const MIN_FORECAST_ELEVATION_M = 2000;
const LAPSE_RATE_C_PER_M = 0.0065;

/** Fine weather that breaks over three days, so that the demo shows each index. */
const DEMO_DAYS = [
  { weather: 'clear', wind: 6, seaLevelTempC: 23, climbIndex: 'A' },
  { weather: 'partlyCloudy', wind: 12, seaLevelTempC: 21, climbIndex: 'B' },
  { weather: 'sleet', wind: 21, seaLevelTempC: 17, climbIndex: 'C' },
] as const;

/** The password `member` links a paid membership, and `free` an account without one. */
export function createFakeWeatherProvider({ clock }: ProviderDependencies): WeatherProvider {
  function getExpiry(memberId: string): Date | null {
    if (!memberId.startsWith('member:')) return null;
    return new Date(clock.now().getTime() + MEMBERSHIP_DURATION_MS);
  }

  return {
    async linkAccount({ email, password }) {
      if (password !== 'member' && password !== 'free') return null;
      const memberId = `${password}:${email}`;
      return { memberId, expiresAt: getExpiry(memberId) };
    },

    getMembershipExpiry: async (memberId) => getExpiry(memberId),

    async getForecast({ elevationM }) {
      if (elevationM < MIN_FORECAST_ELEVATION_M) return null;
      const days = DEMO_DAYS.map(({ seaLevelTempC, ...day }, dayIndex) => ({
        ...day,
        date: getJapanDate(new Date(clock.now().getTime() + dayIndex * DAY_MS)),
        tempC: Math.round(seaLevelTempC - elevationM * LAPSE_RATE_C_PER_M),
      }));
      return { source: 'Demo forecast, not for climbing', days };
    },
  };
}
