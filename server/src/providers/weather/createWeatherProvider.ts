import type { Environment } from '../../environment';
import { readPartnerSettings } from '../createPartnerClient';
import { createHttpWeatherProvider } from './createHttpWeatherProvider';
import type { WeatherProvider } from './weatherProvider';

/** Returns null when the provider is not configured. */
export function createWeatherProvider(environment: Environment): WeatherProvider | null {
  const settings = readPartnerSettings(environment, 'WEATHER');
  return settings && createHttpWeatherProvider(settings);
}
