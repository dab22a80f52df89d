import { eq, getTableColumns } from 'drizzle-orm';
import type { Sql } from '../config/database';
import { hash, newToken } from '../lib/secrets';
import type { Learner } from './learners';
import { sessions, users } from './tables';

/** Returns the token. Only its hash is stored. */
export async function startSession(db: Sql, learnerId: string): Promise<string> {
  const token = newToken();
  await db.insert(sessions).values({ tokenHash: hash(token), userId: learnerId });
  return token;
}

export async function endSession(db: Sql, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hash(token)));
}

export async function findLearnerByToken(db: Sql, token: string): Promise<Learner | undefined> {
  const [learner] = await db
    .select(getTableColumns(users))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, hash(token)));
  return learner;
}
