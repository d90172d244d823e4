import { z } from 'zod';

import { createTextSchema } from '../../http/fieldSchemas';

export const forecastDaySchema = z.object({
  date: z.iso.date().meta({ description: 'The date in Japan' }),
  wind: z.number().min(0).max(150).meta({ description: 'Metres per second' }),
  tempC: z.number().min(-80).max(60),
  weather: z.enum([
    'clear',
    'partlyCloudy',
    'cloudy',
    'fog',
    'rain',
    'sleet',
    'snow',
    'thunderstorm',
  ]),
  climbIndex: z.enum(['A', 'B', 'C']),
});

export const providerForecastSchema = z.object({
  source: createTextSchema(100).meta({ description: 'The name that credits the provider' }),
  days: z.array(forecastDaySchema).min(1).max(31),
});

export type ProviderForecast = z.output<typeof providerForecastSchema>;

export interface ForecastLocation {
  name: string;
  lat: number;
  lon: number;
  elevationM: number;
}

export interface Membership {
  memberId: string;
  /** Null for an account that has no paid membership. */
  expiresAt: Date | null;
}

/** Each method rejects with a 503 `weather_unavailable` error when the provider fails. */
export interface WeatherProvider {
  /** Returns null when the credentials are refused. */
  linkAccount(credentials: { email: string; password: string }): Promise<Membership | null>;
  /** Returns null when the member has no paid membership or no longer exists. */
  getMembershipExpiry(memberId: string): Promise<Date | null>;
  /** Returns null when the provider has no forecast for the location. */
  getForecast(location: ForecastLocation): Promise<ProviderForecast | null>;
}
