import { z } from 'zod';

import { createTextSchema, instantSchema } from '../../http/fieldSchemas';
import {
  createPartnerClient,
  createReplySchema,
  type PartnerSettings,
} from '../createPartnerClient';
import { providerForecastSchema, type WeatherProvider } from './weatherProvider';

const membershipReplySchema = createReplySchema(
  200,
  z.object({ memberId: createTextSchema(200).min(1), expiresAt: instantSchema.nullable() }),
);

// The body tells a refusal from the same status of a wrong WEATHER_API_URL.
function createRefusalSchema<Status extends number>(status: Status, code: string) {
  return createReplySchema(status, z.object({ code: z.literal(code) }));
}

const linkReplySchema = z.union([
  membershipReplySchema,
  createRefusalSchema(422, 'credentials_refused'),
]);
const memberReplySchema = z.union([
  membershipReplySchema,
  createRefusalSchema(404, 'member_not_found'),
]);
const forecastReplySchema = z.union([
  createReplySchema(200, providerForecastSchema),
  createRefusalSchema(404, 'forecast_not_found'),
]);

/** Implements the contract in docs/weather-provider.md. */
export function createHttpWeatherProvider(settings: PartnerSettings): WeatherProvider {
  const sendRequest = createPartnerClient('weather', settings);

  return {
    async linkAccount(credentials) {
      const request = { method: 'POST', path: '/account-links', body: credentials };
      const reply = await sendRequest(request, linkReplySchema);
      return reply.status === 200 ? reply.body : null;
    },

    async getMembershipExpiry(memberId) {
      const path = `/members/${encodeURIComponent(memberId)}`;
      const reply = await sendRequest({ method: 'GET', path }, memberReplySchema);
      return reply.status === 200 ? reply.body.expiresAt : null;
    },

    async getForecast({ name, lat, lon, elevationM }) {
      const query = new URLSearchParams({
        name,
        lat: String(lat),
        lon: String(lon),
        elevationM: String(elevationM),
      });
      const path = `/forecast?${query}`;
      const reply = await sendRequest({ method: 'GET', path }, forecastReplySchema);
      return reply.status === 200 ? reply.body : null;
    },
  };
}
