import axios, { isAxiosError } from 'axios';
import { z } from 'zod';

import type { Api, HttpMethod, TransportOptions } from './api';
import { ApiError, createNetworkError } from './apiError';

const DEFAULT_TIMEOUT_MS = 20_000;

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});

interface UntypedRequestOptions extends TransportOptions {
  path?: unknown;
  query?: unknown;
  body?: unknown;
}

export function createHttpApi(baseUrl: string): Api {
  async function sendRequest(method: HttpMethod, path: string, options: UntypedRequestOptions) {
    try {
      const response = await axios.request({
        method,
        url: baseUrl + fillPathTemplate(path, options.path),
        params: options.query,
        data: options.body,
        headers: {
          Accept: 'application/json',
          Authorization: options.sessionToken && `Bearer ${options.sessionToken}`,
        },
        signal: options.signal,
        timeout: options.timeoutMs ?? DEFAULT_TIMEOUT_MS,
        // A captive portal answers 200 with HTML. Strict parsing keeps that from counting as success.
        responseType: 'json',
        transitional: { silentJSONParsing: false },
      });
      // axios gives an empty string for a response without a body.
      return response.status === 204 ? undefined : response.data;
    } catch (error) {
      throw convertToApiError(error);
    }
  }

  return { baseUrl, request: sendRequest };
}

function fillPathTemplate(template: string, values: unknown): string {
  return Object.entries(values ?? {}).reduce(
    (path, [name, value]) => path.replace(`{${name}}`, encodeURIComponent(String(value))),
    template,
  );
}

function convertToApiError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  const errorBody = errorBodySchema.safeParse(error.response?.data);
  // A response without the server's error body came from a proxy, so the server was not reached.
  return error.response && errorBody.success
    ? new ApiError({ status: error.response.status, ...errorBody.data })
    : createNetworkError(error.message);
}
