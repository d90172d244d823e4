import * as AppleAuthentication from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { AppleCredential, AppleSignIn } from '../services/appleSignIn';
import { hasErrorCode } from './hasErrorCode';

async function signInWithApple(): Promise<AppleCredential> {
  const nonce = randomUUID();
  const { identityToken, authorizationCode, fullName } = await AppleAuthentication.signInAsync({
    requestedScopes: [
      AppleAuthentication.AppleAuthenticationScope.FULL_NAME,
      AppleAuthentication.AppleAuthenticationScope.EMAIL,
    ],
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
  });
  if (identityToken === null || authorizationCode === null) {
    throw new Error('The Apple credential lacks identityToken or authorizationCode');
  }
  // The system formatter knows the order of the family and the given name in each language.
  const formattedName = fullName && AppleAuthentication.formatFullName(fullName);
  return { identityToken, authorizationCode, nonce, fullName: formattedName || null };
}

export const deviceAppleSignIn: AppleSignIn = {
  isAvailable: () => AppleAuthentication.isAvailableAsync(),

  async requestCredential() {
    try {
      return await signInWithApple();
    } catch (error) {
      if (hasErrorCode(error, 'ERR_REQUEST_CANCELED')) return null;
      throw error;
    }
  },
};
