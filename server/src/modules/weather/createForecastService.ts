import { z } from 'zod';

import type { Context } from '../../context';
import { instantSchema } from '../../http/fieldSchemas';
import { createNotFoundError, HttpError } from '../../http/httpError';
import { requireProvider } from '../../providers/requireProvider';
import { providerForecastSchema } from '../../providers/weather/weatherProvider';
import { PlacePoint } from '../places/placePoint.entity';
import { placePointSchema } from '../places/placeSchemas';
import { CachedForecast } from './cachedForecast.entity';
import { getJapanDate } from './getJapanDate';

const HOUR_MS = 3_600_000;
const FRESH_DURATION_MS = HOUR_MS;
/** While the provider is down, a reply up to this old is served, with its own fetch time. */
const MAX_STALE_DURATION_MS = 6 * HOUR_MS;
const FORECAST_DAY_COUNT = 3;

export const forecastSchema = providerForecastSchema
  .extend({ place: placePointSchema, fetchedAt: instantSchema })
  .meta({ id: 'Forecast' });

export function createForecastService(context: Context) {
  const pendingFetchesByPlaceId = new Map<string, Promise<CachedForecast>>();

  async function fetchForecast(place: PlacePoint): Promise<CachedForecast> {
    const reply = await requireProvider(context.providers, 'weather').getForecast(place);
    const forecast = { placeId: place.id, fetchedAt: context.clock.now(), reply };
    await context.dataSource.manager.upsert(CachedForecast, forecast, ['placeId']);
    return forecast;
  }

  /** Simultaneous requests for one place share one call to the provider. */
  function fetchForecastOnce(place: PlacePoint): Promise<CachedForecast> {
    const pendingFetch =
      pendingFetchesByPlaceId.get(place.id) ??
      fetchForecast(place).finally(() => pendingFetchesByPlaceId.delete(place.id));
    pendingFetchesByPlaceId.set(place.id, pendingFetch);
    return pendingFetch;
  }

  async function loadForecast(place: PlacePoint, now: Date): Promise<CachedForecast> {
    const cached = await context.dataSource.manager.findOneBy(CachedForecast, {
      placeId: place.id,
    });
    if (!cached) return fetchForecastOnce(place);

    const ageMs = now.getTime() - cached.fetchedAt.getTime();
    const isFromToday = getJapanDate(cached.fetchedAt) === getJapanDate(now);
    if (ageMs < FRESH_DURATION_MS && isFromToday) return cached;
    try {
      return await fetchForecastOnce(place);
    } catch (error) {
      if (ageMs > MAX_STALE_DURATION_MS || !(error instanceof HttpError)) throw error;
      context.logger.warn({ err: error }, 'Refreshing a forecast failed');
      return cached;
    }
  }

  /** Passes the provider's values on unchanged: deriving a forecast needs a licence in Japan. */
  async function getForecast(placeId: string): Promise<z.output<typeof forecastSchema>> {
    const place = await context.dataSource.manager.findOneBy(PlacePoint, { id: placeId });
    if (!place) throw createNotFoundError('Place');

    const now = context.clock.now();
    const { reply, fetchedAt } = await loadForecast(place, now);
    const days = (reply?.days ?? [])
      .filter(({ date }) => date >= getJapanDate(now))
      .sort((left, right) => left.date.localeCompare(right.date))
      .slice(0, FORECAST_DAY_COUNT);
    if (!reply || days.length === 0) {
      throw new HttpError(404, 'forecast_not_found', 'The provider has no forecast for this place');
    }
    return { place, fetchedAt, source: reply.source, days };
  }

  return { getForecast };
}
