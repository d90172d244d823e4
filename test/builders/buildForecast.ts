export const FORECAST_PLACE = {
  id: '00000000-0000-4000-8000-0000000000f1',
  name: '前穂高岳',
  reading: 'まえほたかだけ',
  englishName: 'Mae-Hotakadake',
  kind: 'summit',
  lat: 36.282,
  lon: 137.66,
  elevationM: 3090,
};

/** Returns the server's forecast, fetched at 05:12 on the first day of the test clock. */
export function buildForecastResponse(overrides = {}) {
  return {
    place: FORECAST_PLACE,
    fetchedAt: '2027-10-08T20:12:00.000Z',
    source: 'Test provider',
    days: [
      { date: '2027-10-09', wind: 6, tempC: 3, weather: 'clear', climbIndex: 'A' },
      { date: '2027-10-10', wind: 12, tempC: 1, weather: 'cloudy', climbIndex: 'B' },
      { date: '2027-10-11', wind: 21, tempC: -3, weather: 'sleet', climbIndex: 'C' },
    ],
    ...overrides,
  };
}

export function buildEntitlements(overrides = {}) {
  return {
    adsRemoved: false,
    weatherEntitled: false,
    forecastPlanExpiresAt: null,
    weatherAccount: null,
    purchasableProductIds: ['adRemoval', 'forecastPlan'],
    ...overrides,
  };
}
