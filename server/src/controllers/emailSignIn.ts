import { emailStartSchema, emailVerifySchema, type SignInReply } from '@keva/core';
import type { RequestHandler } from 'express';
import type { Parts } from '../config/parts';
import { describeFault } from '../lib/faults';
import { timeZoneOr } from '../lib/learnerCalendar';
import { Refusal } from '../lib/refusal';
import { newCode } from '../lib/secrets';
import { storeCode, tryCode, type Verdict } from '../models/emailCodes';
import { findOrCreateLearner } from '../models/learners';
import type { CodeAllowances } from '../models/rateLimits';
import { startSession } from '../models/sessions';

export function sendCode(parts: Parts, allowances: CodeAllowances): RequestHandler {
  return async (request, response) => {
    const { address } = emailStartSchema.parse(request.body);
    await allowances.ofClient.spend(request.ip ?? '');
    await allowances.ofAddress.spend(address);

    // Stored only once it is sent, so a failed send gives no new tries and can be refunded.
    const code = newCode();
    try {
      await parts.mailer.sendCode(address, code);
    } catch (error) {
      parts.logger.error(describeFault(error), 'mail failed');
      await allowances.ofAddress.refund(address);
      throw new Refusal('unavailable', 'We couldn’t send the email. Please try again.');
    }
    await storeCode(parts, address, code);
    response.status(204).end();
  };
}

export function verifyCode(parts: Parts): RequestHandler {
  return async (request, response) => {
    const { address, code, timezone } = emailVerifySchema.parse(request.body);
    const verdict = await tryCode(parts, address, code);
    if (verdict.outcome !== 'right') throw refusalFor(verdict);

    const learnerId = await findOrCreateLearner(parts.db, {
      authProviderId: `email:${address}`,
      email: address,
      timezone: timeZoneOr(timezone, 'UTC'),
      createdAt: parts.clock().toISOString(),
    });
    const token = await startSession(parts.db, learnerId);
    response.json({ token, learnerId } satisfies SignInReply);
  };
}

function refusalFor(verdict: Verdict): Refusal {
  if (verdict.outcome === 'locked') {
    return new Refusal('code_locked', 'That code has had its three tries. Send a new one.');
  }
  if (verdict.outcome !== 'wrong') {
    return new Refusal('code_expired', 'That code no longer works. Send a new one.');
  }
  if (verdict.triesLeft === 0) {
    return new Refusal('last_wrong_code', 'That code isn’t right. Send a new one to try again.');
  }
  const tries = verdict.triesLeft === 1 ? '1 try' : `${verdict.triesLeft} tries`;
  return new Refusal('wrong_code', `That code isn’t right. ${tries} left.`);
}
