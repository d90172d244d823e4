import { createPrivateKey } from 'node:crypto';

import { z } from 'zod';

import type { ProviderDependencies } from '../../context';
import { type Environment, parseEnvironment } from '../../environment';
import type { AppleProvider } from './appleProvider';
import { APPLE_ISSUER, createAppleClient } from './createAppleClient';

const TIMEOUT_MS = 8000;

const environmentSchema = z.object({
  APPLE_BUNDLE_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  /** The content of the .p8 file. */
  APPLE_PRIVATE_KEY: z.string(),
});

/** Returns null when APPLE_BUNDLE_ID is unset. */
export function createAppleProvider(
  environment: Environment,
  { clock }: ProviderDependencies,
): AppleProvider | null {
  if (!environment.APPLE_BUNDLE_ID) return null;
  const variables = parseEnvironment(environmentSchema, environment);
  const settings = {
    baseUrl: APPLE_ISSUER,
    timeoutMs: TIMEOUT_MS,
    bundleId: variables.APPLE_BUNDLE_ID,
    teamId: variables.APPLE_TEAM_ID,
    keyId: variables.APPLE_KEY_ID,
    privateKey: createPrivateKey(variables.APPLE_PRIVATE_KEY),
  };
  return createAppleClient(settings, clock);
}
