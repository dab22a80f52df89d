import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from './services';

const TOKEN_KEY = 'keva.token';

export const secureTokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(TOKEN_KEY),
  write: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
