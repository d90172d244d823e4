import { z } from 'zod';

import { defineJsonRoute } from '../../http/defineRoute';
import { createTextSchema, uuidSchema } from '../../http/fieldSchemas';
import { requireProvider } from '../../providers/requireProvider';
import { emailSchema } from '../auth/authSchemas';
import { entitlementsSchema, getEntitlements } from '../purchases/entitlements';
import type { ModuleDefinition } from '../serverModule';
import { CachedForecast } from './cachedForecast.entity';
import { createForecastService, forecastSchema } from './createForecastService';
import { WeatherAccount } from './weatherAccount.entity';
import {
  linkWeatherAccount,
  requireWeatherEntitlement,
  unlinkWeatherAccount,
} from './weatherAccountService';

export const weatherModule: ModuleDefinition = {
  entities: [CachedForecast, WeatherAccount],
  create(context) {
    const forecasts = createForecastService(context);
    return {
      routes: [
        defineJsonRoute({
          method: 'get',
          path: '/weather/{placeId}',
          summary: "Get a place's 3-day forecast; 403 without an entitlement",
          auth: 'required',
          request: { params: z.object({ placeId: uuidSchema }) },
          response: forecastSchema,
          async handle({ session, params }) {
            // A 403 leads the user to a purchase, so it must not hide a missing provider.
            requireProvider(context.providers, 'weather');
            await requireWeatherEntitlement(context, session.userId);
            return forecasts.getForecast(params.placeId);
          },
        }),
        defineJsonRoute({
          method: 'put',
          path: '/weather-account',
          summary: "Link the user's account with the weather provider",
          auth: 'required',
          request: {
            body: z.object({ email: emailSchema, password: createTextSchema(200).min(1) }),
          },
          response: entitlementsSchema,
          async handle({ session, body }) {
            await linkWeatherAccount(context, session.userId, body);
            return getEntitlements(context, session.userId);
          },
        }),
        defineJsonRoute({
          method: 'delete',
          path: '/weather-account',
          summary: 'Unlink the weather provider account',
          auth: 'required',
          request: {},
          response: entitlementsSchema,
          async handle({ session }) {
            await unlinkWeatherAccount(context, session.userId);
            return getEntitlements(context, session.userId);
          },
        }),
      ],
    };
  },
};
