import { hash, type KeyObject } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { createRemoteJWKSet, decodeJwt, errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';

import type { Clock } from '../../clock';
import { createProviderUnavailableError } from '../requireProvider';
import type { AppleCredential, AppleIdentity, AppleProvider } from './appleProvider';

export const APPLE_ISSUER = 'https://appleid.apple.com';

const CLIENT_SECRET_LIFETIME_MIN = 5;

/** The errors that blame the token. Any other means that Apple's keys could not be read. */
const TOKEN_ERROR_CLASSES = [
  errors.JWSInvalid,
  errors.JWTInvalid,
  errors.JWTExpired,
  errors.JWTClaimValidationFailed,
  errors.JWSSignatureVerificationFailed,
  errors.JWKSNoMatchingKey,
  errors.JWKSMultipleMatchingKeys,
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
];

const claimsSchema = z.object({
  sub: z.string(),
  email: z.string().optional(),
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
});

const tokensSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

const refusalSchema = z.object({ error: z.string() });

export interface AppleSettings {
  baseUrl: string;
  timeoutMs: number;
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

export function createAppleClient(settings: AppleSettings, clock: Clock): AppleProvider {
  const { baseUrl, timeoutMs, bundleId } = settings;
  const keySet = createRemoteJWKSet(new URL(`${baseUrl}/auth/keys`), {
    timeoutDuration: timeoutMs,
  });

  async function verifyIdentityToken({ identityToken, nonce }: AppleCredential) {
    try {
      const { payload } = await jwtVerify(identityToken, keySet, {
        algorithms: ['RS256'],
        issuer: APPLE_ISSUER,
        audience: bundleId,
        requiredClaims: ['exp', 'sub', 'nonce'],
        currentDate: clock.now(),
      });
      return payload.nonce === hash('sha256', nonce) ? claimsSchema.parse(payload) : null;
    } catch (error) {
      if (TOKEN_ERROR_CLASSES.some((errorClass) => error instanceof errorClass)) return null;
      throw error;
    }
  }

  function createClientSecret(): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: settings.keyId })
      .setIssuer(settings.teamId)
      .setSubject(bundleId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt(clock.now())
      .setExpirationTime(addMinutes(clock.now(), CLIENT_SECRET_LIFETIME_MIN))
      .sign(settings.privateKey);
  }

  /** Returns null when Apple refuses the code or token in `fields` as invalid or used. */
  async function postForm(path: string, fields: Record<string, string>): Promise<Response | null> {
    const clientFields = { client_id: bundleId, client_secret: await createClientSecret() };
    const response = await fetch(`${baseUrl}${path}`, {
      method: 'POST',
      body: new URLSearchParams({ ...clientFields, ...fields }),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.ok) return response;

    const refusal = response.status === 400 ? refusalSchema.parse(await response.json()) : null;
    if (refusal?.error === 'invalid_grant') return null;
    throw new Error(`POST ${path} answered ${response.status} ${refusal?.error ?? ''}`);
  }

  async function resolveIdentity(credential: AppleCredential): Promise<AppleIdentity | null> {
    const claims = await verifyIdentityToken(credential);
    if (!claims) return null;

    // An authorization code works once, so a captured credential cannot be replayed.
    const response = await postForm('/auth/token', {
      grant_type: 'authorization_code',
      code: credential.authorizationCode,
    });
    if (!response) return null;
    const tokens = tokensSchema.parse(await response.json());
    if (decodeJwt(tokens.id_token).sub !== claims.sub) return null;

    return {
      subject: claims.sub,
      verifiedEmail: (claims.email_verified && claims.email) || null,
      refreshToken: tokens.refresh_token,
    };
  }

  function throwUnavailable(cause: unknown): never {
    throw createProviderUnavailableError('apple', cause);
  }

  return {
    verifyCredential: (credential) => resolveIdentity(credential).catch(throwUnavailable),
    async revokeToken(token) {
      const fields = { token, token_type_hint: 'refresh_token' };
      await postForm('/auth/revoke', fields).catch(throwUnavailable);
    },
  };
}
