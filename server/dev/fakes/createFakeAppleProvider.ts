import type { AppleProvider } from '../../src/providers/apple/appleProvider';

const IDENTITY_TOKEN_PATTERN = /^fake-apple:([^:]+)(?::(.+))?$/;

/** Accepts the identity tokens `fake-apple:SUBJECT` and `fake-apple:SUBJECT:EMAIL`. */
export function createFakeAppleProvider(): AppleProvider & { revokedTokens: string[] } {
  const revokedTokens: string[] = [];
  return {
    revokedTokens,
    async verifyCredential({ identityToken }) {
      const [, subject, email] = IDENTITY_TOKEN_PATTERN.exec(identityToken) ?? [];
      if (!subject) return null;
      return { subject, verifiedEmail: email ?? null, refreshToken: `refresh-${subject}` };
    },
    async revokeToken(refreshToken) {
      revokedTokens.push(refreshToken);
    },
  };
}
