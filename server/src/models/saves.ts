import { LIMIT_MESSAGES, SAVE_LIMIT, type OfflineMark, type Save, type Saving } from '@keva/core';
import { and, desc, eq, isNotNull, lte, sql, type SQL } from 'drizzle-orm';
import type { Sql } from '../config/database';
import { Refusal } from '../lib/refusal';
import { isInCollectionsOf } from './collections';
import { clips, collectionItems, saves } from './tables';

/** Newest first. */
export function listSaves(db: Sql, userId: string): Promise<Save[]> {
  return db
    .select({
      clipId: saves.clipId,
      savedAt: saves.savedAt,
      offlineRequested: saves.offlineRequested,
      clip: sql<Save['clip']>`(
        SELECT json_build_object('title', title, 'rabbiName', rabbi_name, 'durationSec', duration_sec)
        FROM visible_clips WHERE visible_clips.id = saves.clip_id)`,
    })
    .from(saves)
    .where(eq(saves.userId, userId))
    .orderBy(desc(saves.savedAt), saves.clipId);
}

/**
 * Saving again moves the save's time forward, so that it outlives an older removal. A clip that was
 * withdrawn before its save arrived is saved all the same, as "No longer available".
 */
export async function addSave(tx: Sql, userId: string, saving: Saving): Promise<void> {
  const isKnown = await tx.$count(clips, eq(clips.id, saving.clipId));
  if (!isKnown) throw new Refusal('not_found', 'There is no such clip.');

  await tx
    .insert(saves)
    .values({ userId, ...saving })
    .onConflictDoUpdate({
      target: [saves.userId, saves.clipId],
      set: {
        savedAt: sql`greatest(${saves.savedAt}, excluded.saved_at)`,
        previousSavedAt: saves.savedAt,
      },
    });
  const count = await tx.$count(saves, eq(saves.userId, userId));
  if (count > SAVE_LIMIT) throw new Refusal('invalid', LIMIT_MESSAGES.saves);
}

/**
 * Cancels only the save that the device knew of, so one made since survives. An undo knew of none but
 * its own, so it leaves an earlier one too.
 */
export async function removeSave(
  tx: Sql,
  userId: string,
  known: Saving & { undo: boolean },
): Promise<void> {
  if (known.undo) {
    const shared = await tx
      .update(saves)
      .set({ savedAt: saves.previousSavedAt, previousSavedAt: null })
      .where(and(isSave(userId, known.clipId), isNotNull(saves.previousSavedAt)));
    if (shared.rowCount) return;
  }

  const removed = await tx
    .delete(saves)
    .where(and(isSave(userId, known.clipId), lte(saves.savedAt, known.savedAt)));
  if (!removed.rowCount) return;

  await tx
    .delete(collectionItems)
    .where(and(eq(collectionItems.clipId, known.clipId), isInCollectionsOf(userId)));
}

export async function markOffline(
  tx: Sql,
  userId: string,
  { clipId, offlineRequested }: OfflineMark,
): Promise<void> {
  await requireSave(tx, userId, clipId);
  await tx.update(saves).set({ offlineRequested }).where(isSave(userId, clipId));
}

export async function requireSave(db: Sql, userId: string, clipId: string): Promise<void> {
  const isSaved = await db.$count(saves, isSave(userId, clipId));
  if (!isSaved) throw new Refusal('not_found', 'That clip is no longer in My Torah.');
}

function isSave(userId: string, clipId: string): SQL | undefined {
  return and(eq(saves.userId, userId), eq(saves.clipId, clipId));
}
