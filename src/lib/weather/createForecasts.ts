import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError } from '../../api/apiError';
import { findHighestPlaceId } from '../../domain/plan/findHighestPlaceId';
import type { Route } from '../../domain/route/route';
import type { Forecast } from '../../domain/weather/forecast';
import type { Session } from '../auth/createSession';
import type { Core } from '../runtime/core';

export const forecastQueryKeys = {
  saved: (placeId: string) => ['forecasts', 'saved', placeId],
  allRefreshes: ['forecasts', 'refresh'],
  refresh: (placeId: string) => ['forecasts', 'refresh', placeId],
};

function getStoragePrefix(userId: string): string {
  return `forecast:${userId}:`;
}

/** Keeps each account's latest forecast for each place, whether or not it is still entitled. */
export function createForecasts({ session, queryClient }: Core & { session: Session }) {
  async function readSavedForecast(placeId: string): Promise<Forecast | null> {
    const userId = session.getOwnerId();
    const json = userId && (await AsyncStorage.getItem(getStoragePrefix(userId) + placeId));
    return json ? JSON.parse(json) : null;
  }

  /** Rejects with the server's refusal, and then leaves the saved forecast as it is. */
  async function refreshForecast(placeId: string): Promise<Forecast> {
    const { api, userId } = await session.requireAuthorization();
    const response = await api.request('get', '/weather/{placeId}', { path: { placeId } });
    const forecast = { ...response, fetchedAt: Date.parse(response.fetchedAt) };
    await AsyncStorage.setItem(getStoragePrefix(userId) + placeId, JSON.stringify(forecast));
    await queryClient.invalidateQueries({ queryKey: forecastQueryKeys.saved(placeId) });
    return forecast;
  }

  /** Saves the forecast for the route's highest place, when one can be had. */
  async function refreshRouteForecast(route: Route): Promise<void> {
    const placeId = findHighestPlaceId(route);
    if (placeId === null) return;
    try {
      await refreshForecast(placeId);
    } catch (error) {
      // Most users have no entitlement. The Weather screen explains this and every other refusal.
      if (!(error instanceof ApiError)) throw error;
    }
  }

  session.addAccountCleanup(async (userId) => {
    const keys = await AsyncStorage.getAllKeys();
    const accountKeys = keys.filter((key) => key.startsWith(getStoragePrefix(userId)));
    if (accountKeys.length > 0) await AsyncStorage.multiRemove(accountKeys);
  });

  return { readSavedForecast, refreshForecast, refreshRouteForecast };
}
