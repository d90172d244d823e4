import type { PlacePoint } from '../place/placePoint';
import type { Instant } from '../time/instant';
import { getJapanDate, JAPAN_TIME_ZONE } from '../time/japanTime';

export type WeatherCondition =
  'clear' | 'partlyCloudy' | 'cloudy' | 'fog' | 'rain' | 'sleet' | 'snow' | 'thunderstorm';

export type ClimbIndex = 'A' | 'B' | 'C';

export interface ForecastDay {
  /** The date in Japan, as YYYY-MM-DD. */
  date: string;
  /** Metres per second. */
  wind: number;
  tempC: number;
  weather: WeatherCondition;
  climbIndex: ClimbIndex;
}

export interface Forecast {
  place: PlacePoint;
  /** When the provider was asked, which can be before the phone asked the server. */
  fetchedAt: Instant;
  /** The name that credits the provider. */
  source: string;
  days: ForecastDay[];
}

export interface ClimbPeriod {
  startAt: Instant;
  plannedDescentAt: Instant;
}

export function getForecastDayStart({ date }: ForecastDay): Instant {
  return Date.parse(`${date}T00:00:00${JAPAN_TIME_ZONE}`);
}

export function hasDayPassed({ date }: ForecastDay, now: Instant): boolean {
  return date < getJapanDate(now);
}

export function isClimbDay({ date }: ForecastDay, period: ClimbPeriod): boolean {
  return date >= getJapanDate(period.startAt) && date <= getJapanDate(period.plannedDescentAt);
}

/** Returns true when the climb's last day comes after every day of the forecast. */
export function endsAfterForecast(period: ClimbPeriod, { days }: Forecast): boolean {
  return days.every(({ date }) => date < getJapanDate(period.plannedDescentAt));
}
