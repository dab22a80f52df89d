import type { Follow } from '@keva/core';
import { and, eq, isNotNull, lte, sql, type SQL } from 'drizzle-orm';
import type { Sql } from '../config/database';
import { FOLLOW_POINTS, rabbiKey } from '../lib/affinity';
import { addAffinity } from './affinity';
import { gavePermission, requireRabbi } from './rabbis';
import { follows, rabbis } from './tables';

export function listFollows(db: Sql, userId: string): Promise<Follow[]> {
  return db
    .select({ rabbiId: follows.rabbiId, createdAt: follows.createdAt })
    .from(follows)
    .innerJoin(rabbis, eq(rabbis.id, follows.rabbiId))
    .where(and(eq(follows.userId, userId), gavePermission))
    .orderBy(follows.createdAt, follows.rabbiId);
}

/** Following again moves the follow's time forward, so that it outlives an older removal. */
export async function addFollow(tx: Sql, userId: string, follow: Follow): Promise<void> {
  await requireRabbi(tx, follow.rabbiId);
  const added = await tx
    .insert(follows)
    .values({ userId, ...follow })
    .onConflictDoNothing();

  if (added.rowCount) {
    await addAffinity(tx, userId, new Map([[rabbiKey(follow.rabbiId), FOLLOW_POINTS]]));
    return;
  }
  await tx
    .update(follows)
    .set({
      createdAt: sql`greatest(created_at, ${follow.createdAt})`,
      previousCreatedAt: follows.createdAt,
    })
    .where(isFollow(userId, follow.rabbiId));
}

/** Cancels only the follow that the device knew of, as `removeSave` does for a save. */
export async function removeFollow(
  tx: Sql,
  userId: string,
  known: Follow & { undo: boolean },
): Promise<void> {
  if (known.undo) {
    const shared = await tx
      .update(follows)
      .set({ createdAt: follows.previousCreatedAt, previousCreatedAt: null })
      .where(and(isFollow(userId, known.rabbiId), isNotNull(follows.previousCreatedAt)));
    if (shared.rowCount) return;
  }

  const removed = await tx
    .delete(follows)
    .where(and(isFollow(userId, known.rabbiId), lte(follows.createdAt, known.createdAt)));

  if (removed.rowCount) {
    await addAffinity(tx, userId, new Map([[rabbiKey(known.rabbiId), -FOLLOW_POINTS]]));
  }
}

function isFollow(userId: string, rabbiId: string): SQL | undefined {
  return and(eq(follows.userId, userId), eq(follows.rabbiId, rabbiId));
}
