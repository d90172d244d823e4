import { z } from 'zod';

import { type Environment, httpUrlSchema, parseEnvironment } from '../environment';
import type { Providers } from './providers';
import { createProviderUnavailableError } from './requireProvider';

const TIMEOUT_MS = 8000;

export interface PartnerSettings {
  baseUrl: string;
  apiKey: string;
  timeoutMs: number;
}

/** Reads `<prefix>_API_URL` and `<prefix>_API_KEY`. Returns null when neither is set. */
export function readPartnerSettings(
  environment: Environment,
  prefix: string,
): PartnerSettings | null {
  const [urlName, keyName] = [`${prefix}_API_URL`, `${prefix}_API_KEY`];
  if (!environment[urlName] && !environment[keyName]) return null;
  const schema = z.object({ [urlName]: httpUrlSchema, [keyName]: z.string() });
  const { [urlName]: baseUrl = '', [keyName]: apiKey = '' } = parseEnvironment(schema, environment);
  return { baseUrl, apiKey, timeoutMs: TIMEOUT_MS };
}

export function createReplySchema<Status extends number, Body extends z.ZodType>(
  status: Status,
  body: Body,
) {
  return z.object({ status: z.literal(status), body });
}

/**
 * Returns a function that calls a partner's JSON API. It rejects with a 503 `<name>_unavailable`
 * error on a timeout, a network failure, and any reply that `replySchema` does not describe.
 */
export function createPartnerClient(name: keyof Providers, settings: PartnerSettings) {
  return async function sendRequest<Reply>(
    { method, path, body }: { method: string; path: string; body?: object },
    replySchema: z.ZodType<Reply>,
  ): Promise<Reply> {
    try {
      const response = await fetch(`${settings.baseUrl}${path}`, {
        method,
        headers: { authorization: `Bearer ${settings.apiKey}`, 'content-type': 'application/json' },
        body: JSON.stringify(body),
        redirect: 'error',
        signal: AbortSignal.timeout(settings.timeoutMs),
      });
      const { status } = response;
      const reply = replySchema.safeParse({
        status,
        body: status === 204 ? null : await response.json(),
      });
      if (reply.success) return reply.data;
      throw new Error(`${method} ${path} answered status ${status} outside the contract`);
    } catch (error) {
      throw createProviderUnavailableError(name, error);
    }
  };
}
