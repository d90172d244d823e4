import { HttpError } from '../http/httpError';
import type { Providers } from './providers';

/** Throws a 503 `<name>_not_configured` error when the provider is null. */
export function requireProvider<Name extends keyof Providers>(
  providers: Providers,
  name: Name,
): NonNullable<Providers[Name]> {
  const provider = providers[name];
  if (provider) return provider;
  throw new HttpError(503, `${name}_not_configured`, `The ${name} provider is not configured`);
}

export function createProviderUnavailableError(name: keyof Providers, cause: unknown): HttpError {
  return new HttpError(503, `${name}_unavailable`, `The ${name} provider is unavailable`, {
    cause,
  });
}
