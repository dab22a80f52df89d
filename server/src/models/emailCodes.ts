import { CODE_LIFETIME_MINUTES, CODE_TRY_LIMIT } from '@keva/core';
import { eq, lt } from 'drizzle-orm';
import { inTransaction } from '../config/database';
import type { Parts } from '../config/parts';
import { keyedHash, secretsMatch } from '../lib/secrets';
import { emailCodes } from './tables';

const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * 60 * 1000;
const UNUSED_CODE_KEPT_MS = 24 * 60 * 60 * 1000;

export type Verdict =
  { outcome: 'right' | 'expired' | 'locked' } | { outcome: 'wrong'; triesLeft: number };

/** Replaces the address's last code, and with it the count of wrong tries. */
export async function storeCode(parts: Parts, address: string, code: string): Promise<void> {
  const row = {
    addressHash: keyedHash(parts.signingSecret, address),
    codeHash: hashCode(parts, address, code),
    wrongTries: 0,
    expiresAt: new Date(parts.clock().getTime() + CODE_LIFETIME_MS).toISOString(),
  };
  await parts.db
    .insert(emailCodes)
    .values(row)
    .onConflictDoUpdate({ target: emailCodes.addressHash, set: row });

  const longAgo = new Date(parts.clock().getTime() - UNUSED_CODE_KEPT_MS).toISOString();
  await parts.db.delete(emailCodes).where(lt(emailCodes.expiresAt, longAgo));
}

export async function forgetCode({ db, signingSecret }: Parts, address: string): Promise<void> {
  await db.delete(emailCodes).where(eq(emailCodes.addressHash, keyedHash(signingSecret, address)));
}

/** Spends the code if the guess is right, and one try if not. Parallel guesses take turns. */
export function tryCode(parts: Parts, address: string, guess: string): Promise<Verdict> {
  const ofAddress = eq(emailCodes.addressHash, keyedHash(parts.signingSecret, address));

  return inTransaction(parts.db, async (tx) => {
    const [stored] = await tx.select().from(emailCodes).where(ofAddress).for('update');
    if (!stored) return { outcome: 'expired' };
    if (stored.wrongTries >= CODE_TRY_LIMIT) return { outcome: 'locked' };
    if (new Date(stored.expiresAt) <= parts.clock()) return { outcome: 'expired' };

    if (secretsMatch(hashCode(parts, address, guess), stored.codeHash)) {
      await tx.delete(emailCodes).where(ofAddress);
      return { outcome: 'right' };
    }

    const wrongTries = stored.wrongTries + 1;
    await tx.update(emailCodes).set({ wrongTries }).where(ofAddress);
    return { outcome: 'wrong', triesLeft: CODE_TRY_LIMIT - wrongTries };
  });
}

function hashCode({ signingSecret }: Parts, address: string, code: string): string {
  return keyedHash(signingSecret, `code ${address} ${code}`);
}
