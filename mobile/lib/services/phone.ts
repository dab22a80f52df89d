import { watchScreenReader } from './screenReader';
import type { Services } from './services';
import { secureTokenStore } from './tokenStore';

export function createPhoneServices(apiUrl: string): Services {
  return {
    apiUrl,
    tokenStore: secureTokenStore,
    screenReader: watchScreenReader(),
  };
}
