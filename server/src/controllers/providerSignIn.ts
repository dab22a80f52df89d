import { providerSignInSchema, type ProviderName, type SignInReply } from '@keva/core';
import type { RequestHandler } from 'express';
import type { Parts } from '../config/parts';
import { verifyIdentityToken } from '../lib/identityTokens';
import { timeZoneOr } from '../lib/learnerCalendar';
import { findOrCreateByIdentity } from '../models/identities';
import { startSession } from '../models/sessions';

export function signInWith(provider: ProviderName, parts: Parts): RequestHandler {
  return async (request, response) => {
    const { identityToken, displayName, timezone } = providerSignInSchema.parse(request.body);
    const identity = await verifyIdentityToken(parts, provider, identityToken);

    const learnerId = await findOrCreateByIdentity(parts.db, identity, {
      displayName: displayName || null,
      timezone: timeZoneOr(timezone, 'UTC'),
      createdAt: parts.clock().toISOString(),
    });
    const token = await startSession(parts.db, learnerId);
    response.json({ token, learnerId } satisfies SignInReply);
  };
}
