import {
  COLLECTION_LIMIT,
  freeName,
  LIMIT_MESSAGES,
  type Collection,
  type NewCollection,
  type Renaming,
} from '@keva/core';
import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Sql } from '../config/database';
import { Refusal } from '../lib/refusal';
import { collections } from './tables';

const COLLECTION_FIELDS = {
  id: collections.id,
  name: collections.name,
  createdAt: collections.createdAt,
  updatedAt: collections.updatedAt,
  reorderedAt: collections.reorderedAt,
  clipIds: sql<string[]>`array(
    SELECT clip_id FROM collection_items WHERE collection_id = collections.id ORDER BY position)`,
};

/** Oldest first. */
export function listCollections(db: Sql, userId: string): Promise<Collection[]> {
  return db
    .select(COLLECTION_FIELDS)
    .from(collections)
    .where(eq(collections.userId, userId))
    .orderBy(collections.createdAt, collections.id);
}

/** Another learner's collection is not found, just as a deleted one is not. */
export async function requireCollection(db: Sql, userId: string, id: string): Promise<Collection> {
  const [collection] = await db
    .select(COLLECTION_FIELDS)
    .from(collections)
    .where(and(eq(collections.userId, userId), eq(collections.id, id)));
  if (!collection) throw new Refusal('not_found', 'That collection was deleted.');
  return collection;
}

export async function addCollection(
  tx: Sql,
  userId: string,
  { id, name, createdAt }: NewCollection,
): Promise<void> {
  const takenNames = await namesOfOthers(tx, userId, id);
  if (takenNames.length >= COLLECTION_LIMIT)
    throw new Refusal('invalid', LIMIT_MESSAGES.collections);

  const times = { createdAt, updatedAt: createdAt, reorderedAt: createdAt };
  await tx
    .insert(collections)
    .values({ id, userId, name: freeName(name, takenNames), ...times })
    .onConflictDoNothing();
}

/** The rename that was made last wins, whichever arrives last. */
export async function renameCollection(
  tx: Sql,
  userId: string,
  { id, name, updatedAt }: Renaming,
): Promise<void> {
  const collection = await requireCollection(tx, userId, id);
  if (updatedAt < collection.updatedAt) return;

  const takenNames = await namesOfOthers(tx, userId, id);
  await tx
    .update(collections)
    .set({ name: freeName(name, takenNames), updatedAt })
    .where(eq(collections.id, id));
}

export async function removeCollection(
  tx: Sql,
  userId: string,
  { id }: { id: string },
): Promise<void> {
  await tx.delete(collections).where(and(eq(collections.userId, userId), eq(collections.id, id)));
}

/** A condition on `collection_items`. */
export function isInCollectionsOf(userId: string): SQL {
  return sql`collection_id IN (SELECT id FROM collections WHERE user_id = ${userId})`;
}

async function namesOfOthers(db: Sql, userId: string, id: string): Promise<string[]> {
  const others = await db
    .select({ name: collections.name })
    .from(collections)
    .where(and(eq(collections.userId, userId), ne(collections.id, id)));
  return others.map(({ name }) => name);
}
