import type { Api } from '../../../src/api/api';
import { createNetworkError } from '../../../src/api/apiError';
import { createHttpApi } from '../../../src/api/createHttpApi';
import type { Connectivity } from '../../../src/services/connectivity';
import { getApiUrl } from '../simulator/devServer';
import { phoneStore } from '../simulator/phoneStore';
import { synchronizeClock } from '../simulator/simulatedClock';

export const previewConnectivity: Connectivity = {
  isOnline: () => !phoneStore.getState().isAirplaneModeOn,
  watch: (listener) =>
    phoneStore.subscribe(({ isAirplaneModeOn }, previous) => {
      if (isAirplaneModeOn !== previous.isAirplaneModeOn) listener(!isAirplaneModeOn);
    }),
};

export function assertOnline(): void {
  if (!previewConnectivity.isOnline()) throw createNetworkError('Airplane mode is on');
}

export function createPreviewApi(): Api {
  const httpApi = createHttpApi(getApiUrl());
  return {
    baseUrl: httpApi.baseUrl,
    async request(method, path, options) {
      // The server must not receive a timestamp that is ahead of its own clock.
      await synchronizeClock();
      assertOnline();
      return httpApi.request(method, path, options);
    },
  };
}
