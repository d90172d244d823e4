export type WeatherProvider = object;
