import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../services/tokenStore';

const KEY = 'sessionToken';
// By default the keychain refuses reads while the phone is locked, which it is for most of a climb.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (sessionToken) => SecureStore.setItemAsync(KEY, sessionToken, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
