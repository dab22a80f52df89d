import { emailAddressSchema, type ProviderName } from '@keva/core';
import { errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import { PROVIDERS } from '../config/identityProviders';
import type { Parts } from '../config/parts';
import { describeFault } from './faults';
import { Refusal } from './refusal';

export interface Identity {
  provider: ProviderName;
  subject: string;
  /** Only an address that the provider vouches for. */
  email: string | null;
}

/** Checks the token's signature, issuer, audience and expiry, and refuses it if any is wrong. */
export async function verifyIdentityToken(
  parts: Parts,
  provider: ProviderName,
  token: string,
): Promise<Identity> {
  const { title, issuers } = PROVIDERS[provider];
  const trust = parts.trustedProviders[provider];
  if (!trust)
    throw new Refusal('forbidden', `Signing in with ${title} isn’t set up on this server.`);
  const notAccepted = new Refusal(
    'unauthorized',
    `We couldn’t confirm your ${title} sign-in. Please try again.`,
  );

  const findKey: JWTVerifyGetKey = async (header, input) => {
    if (!header.kid) throw notAccepted;
    try {
      return await trust.keys(header, input);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey) throw notAccepted;
      parts.logger.error(describeFault(error), 'provider keys unavailable');
      throw new Refusal('unavailable', `We couldn’t reach ${title}. Please try again.`);
    }
  };

  try {
    const { payload } = await jwtVerify(token, findKey, {
      algorithms: ['RS256'],
      issuer: [...issuers],
      audience: trust.clientIds,
      requiredClaims: ['exp'],
      currentDate: parts.clock(),
    });
    if (!payload.sub) throw notAccepted;
    return { provider, subject: payload.sub, email: vouchedAddress(provider, payload) };
  } catch (error) {
    throw error instanceof errors.JOSEError ? notAccepted : error;
  }
}

function vouchedAddress(provider: ProviderName, claims: JWTPayload): string | null {
  const address = emailAddressSchema.safeParse(claims.email).data;
  // Apple may send this claim as a string.
  if (!address || String(claims.email_verified) !== 'true') return null;
  if (provider === 'apple') return address;

  // Google checks any other address only once, and it may have changed hands since.
  const isHostedByGoogle = address.endsWith('@gmail.com') || Boolean(claims.hd);
  return isHostedByGoogle ? address : null;
}
