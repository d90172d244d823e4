import type { ProviderDependencies } from '../../context';
import type { Environment } from '../../environment';
import type { WeatherProvider } from './weatherProvider';

/** Returns null when the provider is not configured. */
export const createWeatherProvider: (
  environment: Environment,
  dependencies: ProviderDependencies,
) => WeatherProvider | null = () => null;
