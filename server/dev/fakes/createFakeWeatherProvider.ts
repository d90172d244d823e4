import type { ProviderDependencies } from '../../src/context';
import type { WeatherProvider } from '../../src/providers/weather/weatherProvider';

export const createFakeWeatherProvider: (
  dependencies: ProviderDependencies,
) => WeatherProvider = () => ({});
