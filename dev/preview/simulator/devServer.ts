import type { z } from 'zod';

import { phoneStore } from './phoneStore';

const TIMEOUT_MS = 10_000;

export function getApiUrl(): string {
  const apiUrl = phoneStore.getState().apiUrl ?? process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl)
    throw new Error('EXPO_PUBLIC_API_URL is not set; start the preview with npm run dev');
  return apiUrl;
}

/** Calls one of the dev server's /dev routes, which are not part of the OpenAPI file. */
export async function requestDevRoute<Body>(
  method: 'GET' | 'POST' | 'PUT',
  path: string,
  responseSchema: z.ZodType<Body>,
  body?: object,
): Promise<Body> {
  if (phoneStore.getState().isAirplaneModeOn) {
    throw new Error(`Cannot request ${path} in airplane mode`);
  }
  const response = await fetch(getApiUrl() + path, {
    method,
    headers: body && { 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}`);
  return responseSchema.parse(response.status === 204 ? undefined : await response.json());
}
