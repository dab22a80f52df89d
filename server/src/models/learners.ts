import { eq } from 'drizzle-orm';
import { inTransaction, type Database, type Sql } from '../config/database';
import { Refusal } from '../lib/refusal';
import { appliedChanges, users } from './tables';

export type Learner = typeof users.$inferSelect;
export type NewLearner = typeof users.$inferInsert;

/** The learner who has this address, or a new one. Returns their id. */
export async function findOrCreateLearner(db: Sql, learner: NewLearner): Promise<string> {
  const [row] = await db
    .insert(users)
    .values(learner)
    // An update that changes nothing, so that an existing row is returned too.
    .onConflictDoUpdate({ target: users.email, set: { email: learner.email } })
    .returning({ id: users.id });
  if (!row) throw new Error('The upsert returned no learner.');
  return row.id;
}

/** Every record of theirs goes with them, by the tables' foreign keys. */
export async function deleteLearner(db: Sql, learnerId: string): Promise<void> {
  await db.delete(users).where(eq(users.id, learnerId));
}

export async function setTimezone(db: Sql, learnerId: string, timezone: string): Promise<void> {
  await db.update(users).set({ timezone }).where(eq(users.id, learnerId));
}

/** A transaction that holds the learner's row, so that their devices' writes take turns. */
export function withLearnerLocked<Result>(
  db: Database,
  learnerId: string,
  work: (tx: Sql) => Promise<Result>,
): Promise<Result> {
  return inTransaction(db, async (tx) => {
    const [locked] = await tx
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, learnerId))
      .for('no key update');
    if (!locked) throw new Refusal('unauthorized', 'This account was deleted.');
    return work(tx);
  });
}

/**
 * Makes a change under the learner's lock. One that comes again with the same key does nothing, so
 * a resend cannot undo what another device did in between.
 */
export function changeOnce(
  db: Database,
  { learner, idempotencyKey }: { learner: Learner; idempotencyKey?: string },
  change: (tx: Sql, learnerId: string) => Promise<void>,
): Promise<void> {
  return withLearnerLocked(db, learner.id, async (tx) => {
    if (idempotencyKey) {
      const claim = await tx
        .insert(appliedChanges)
        .values({ userId: learner.id, key: idempotencyKey })
        .onConflictDoNothing();
      if (claim.rowCount === 0) return;
    }
    await change(tx, learner.id);
  });
}
