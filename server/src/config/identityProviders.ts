import type { ProviderName } from '@keva/core';
import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';

export const PROVIDERS = {
  apple: {
    title: 'Apple',
    issuers: ['https://appleid.apple.com'],
    keysUrl: 'https://appleid.apple.com/auth/keys',
  },
  google: {
    title: 'Google',
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  },
} as const;

/** The keys that may sign a provider's tokens, and the apps that they may be meant for. */
interface Trust {
  keys: JWTVerifyGetKey;
  clientIds: string[];
}

/** Signing in with a provider that is not here is refused. */
export type TrustedProviders = Partial<Record<ProviderName, Trust>>;

/** Trusts the providers' published keys, which are fetched when they are first needed. */
export function trustProviders(settings: {
  APPLE_CLIENT_IDS?: string[];
  GOOGLE_CLIENT_IDS?: string[];
}): TrustedProviders {
  const { APPLE_CLIENT_IDS, GOOGLE_CLIENT_IDS } = settings;
  return {
    ...(APPLE_CLIENT_IDS && { apple: trust('apple', APPLE_CLIENT_IDS) }),
    ...(GOOGLE_CLIENT_IDS && { google: trust('google', GOOGLE_CLIENT_IDS) }),
  };
}

function trust(provider: ProviderName, clientIds: string[]): Trust {
  return { keys: createRemoteJWKSet(new URL(PROVIDERS[provider].keysUrl)), clientIds };
}
