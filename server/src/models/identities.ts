import { and, eq, isNull, sql } from 'drizzle-orm';
import { inTransaction, type Database } from '../config/database';
import type { Identity } from '../lib/identityTokens';
import { findOrCreateLearner, type NewLearner } from './learners';
import { identities, users } from './tables';

/**
 * The id of the learner whom the identity opens. A new identity joins the account that has its
 * address, and otherwise makes one.
 */
export function findOrCreateByIdentity(
  db: Database,
  { provider, subject, email }: Identity,
  details: Pick<NewLearner, 'displayName' | 'timezone' | 'createdAt'>,
): Promise<string> {
  const authProviderId = `${provider}:${subject}`;

  return inTransaction(db, async (tx) => {
    // Two first sign-ins at once take turns, and so make one account.
    await tx.execute(sql`SELECT pg_advisory_xact_lock(hashtext(${authProviderId}))`);
    const [known] = await tx
      .select({ userId: identities.userId })
      .from(identities)
      .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
    if (known) return known.userId;

    const { displayName = null, ...origin } = details;
    const userId = await findOrCreateLearner(tx, { authProviderId, email, ...origin });
    await tx.insert(identities).values({ provider, subject, userId });
    await tx
      .update(users)
      .set({ displayName })
      .where(and(eq(users.id, userId), isNull(users.displayName)));
    return userId;
  });
}
