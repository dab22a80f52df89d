// Stands in for Apple and Google. Its tokens go through the server's real verification, against a
// key that is made afresh in each dev process and that production is never handed.
import { PROVIDER_NAMES, type ProviderName } from '@keva/core';
import { PROVIDERS, type TrustedProviders } from '@keva/server/config/identityProviders';
import { Router } from 'express';
import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { LOGIN_WITH_HISTORY } from './testLogins';

const CLIENT_ID = 'keva-preview';
const KEY = { alg: 'RS256', kid: 'stand-in' };
const LIFETIME_MS = 10 * 60 * 1000;

const PEOPLE: Record<ProviderName, JWTPayload> = {
  apple: { sub: 'newcomer', email: 'apple@example.com', email_verified: 'true' },
  google: { sub: 'regular', email: LOGIN_WITH_HISTORY, email_verified: true, hd: 'example.com' },
};

const { publicKey, privateKey } = await generateKeyPair(KEY.alg);
const trust = {
  keys: createLocalJWKSet({ keys: [{ ...(await exportJWK(publicKey)), ...KEY }] }),
  clientIds: [CLIENT_ID],
};

export const STAND_IN_TRUST: TrustedProviders = { apple: trust, google: trust };

/** `GET /stand-in/apple` and `GET /stand-in/google` each give a signed identity token. */
export function standInRoutes(clock: () => Date): Router {
  const router = Router();
  for (const provider of PROVIDER_NAMES) {
    router.get(`/stand-in/${provider}`, async (_request, response) => {
      const identityToken = await new SignJWT(PEOPLE[provider])
        .setProtectedHeader(KEY)
        .setIssuer(PROVIDERS[provider].issuers[0])
        .setAudience(CLIENT_ID)
        .setExpirationTime(new Date(clock().getTime() + LIFETIME_MS))
        .sign(privateKey);
      response.json({ identityToken });
    });
  }
  return router;
}
