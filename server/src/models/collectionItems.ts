import {
  COLLECTED_CLIP_LIMIT,
  LIMIT_MESSAGES,
  reorder,
  type CollectionItem,
  type Reordering,
} from '@keva/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Sql } from '../config/database';
import { Refusal } from '../lib/refusal';
import { isInCollectionsOf, requireCollection } from './collections';
import { requireSave } from './saves';
import { collectionItems, collections } from './tables';

/** At the end. A clip that is in the collection already keeps its place. */
export async function addItem(tx: Sql, userId: string, item: CollectionItem): Promise<void> {
  await requireCollection(tx, userId, item.collectionId);
  await requireSave(tx, userId, item.clipId);

  const position = sql`(
    SELECT coalesce(max(position), 0) + 1 FROM collection_items
    WHERE collection_id = ${item.collectionId})`;
  await tx
    .insert(collectionItems)
    .values({ ...item, position })
    .onConflictDoNothing();

  const count = await tx.$count(collectionItems, isInCollectionsOf(userId));
  if (count > COLLECTED_CLIP_LIMIT) throw new Refusal('invalid', LIMIT_MESSAGES.collectedClips);
}

export async function removeItem(
  tx: Sql,
  userId: string,
  { collectionId, clipId }: CollectionItem,
): Promise<void> {
  await requireCollection(tx, userId, collectionId);
  await tx
    .delete(collectionItems)
    .where(and(eq(collectionItems.collectionId, collectionId), eq(collectionItems.clipId, clipId)));
}

/** The reorder that was made last wins, whichever arrives last. */
export async function reorderItems(
  tx: Sql,
  userId: string,
  { id, clipIds, reorderedAt }: Reordering,
): Promise<void> {
  const collection = await requireCollection(tx, userId, id);
  if (reorderedAt < collection.reorderedAt) return;

  const order = reorder(collection.clipIds, clipIds);
  await tx.update(collections).set({ reorderedAt }).where(eq(collections.id, id));
  await tx.execute(sql`
    UPDATE collection_items SET position = wanted.ordinality
    FROM unnest(${sql.param(order)}::uuid[]) WITH ORDINALITY AS wanted (clip_id)
    WHERE collection_id = ${id} AND collection_items.clip_id = wanted.clip_id`);
}
