import { documentClipFiles } from './clipFiles';
import { watchScreenReader } from './screenReader';
import type { Services, SignInProvider } from './services';
import { systemShareSheet } from './shareSheet';
import { secureTokenStore } from './tokenStore';

export function createPhoneServices(apiUrl: string, signInProviders: SignInProvider[]): Services {
  return {
    apiUrl,
    tokenStore: secureTokenStore,
    screenReader: watchScreenReader(),
    clipFiles: documentClipFiles,
    shareSheet: systemShareSheet,
    signInProviders,
  };
}
