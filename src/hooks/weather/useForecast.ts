import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { getErrorCode } from '../../api/apiError';
import type { Forecast } from '../../domain/weather/forecast';
import { watchForeground } from '../../lib/runtime/watchForeground';
import { forecastQueryKeys } from '../../lib/weather/createForecasts';
import { useIsOnline } from '../useIsOnline';
import { useRuntime } from '../useRuntime';
import { useSession } from '../useSession';

/** Why the forecast could not be refreshed. */
export type ForecastFailure =
  'signedOut' | 'offline' | 'notEntitled' | 'noForecast' | 'notConfigured' | 'unavailable';

const FAILURES_BY_CODE = new Map<string | null, ForecastFailure>([
  ['weather_not_entitled', 'notEntitled'],
  ['forecast_not_found', 'noForecast'],
  ['not_found', 'noForecast'],
  ['weather_not_configured', 'notConfigured'],
]);

export interface ForecastState {
  /** The saved forecast, which is shown in spite of any `failure`. */
  forecast: Forecast | null;
  failure: ForecastFailure | null;
  isRefreshing: boolean;
  refresh(): void;
}

export function useForecast(placeId: string): ForecastState {
  const { forecasts } = useRuntime();
  const isSignedIn = useSession().status === 'signedIn';
  const isOnline = useIsOnline();

  const savedQuery = useQuery({
    queryKey: forecastQueryKeys.saved(placeId),
    queryFn: () => forecasts.readSavedForecast(placeId),
  });
  const refreshQuery = useQuery({
    queryKey: forecastQueryKeys.refresh(placeId),
    queryFn: () => forecasts.refreshForecast(placeId),
    enabled: isSignedIn && isOnline,
  });

  function refresh(): void {
    if (isSignedIn && isOnline) void refreshQuery.refetch();
  }

  // The screen can stay open overnight in a hut.
  const handleForeground = useEffectEvent(refresh);
  useEffect(() => watchForeground(() => handleForeground()), []);

  function getFailure(): ForecastFailure | null {
    if (savedQuery.isPending) return null;
    if (!isOnline) return 'offline';
    if (!isSignedIn) return 'signedOut';
    if (!refreshQuery.error || refreshQuery.isFetching) return null;
    return FAILURES_BY_CODE.get(getErrorCode(refreshQuery.error)) ?? 'unavailable';
  }

  return {
    forecast: savedQuery.data ?? refreshQuery.data ?? null,
    failure: getFailure(),
    isRefreshing: refreshQuery.isFetching,
    refresh,
  };
}
