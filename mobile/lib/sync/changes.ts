import {
  collectionItemSchema,
  followSchema,
  goalChangeSchema,
  idSchema,
  newCollectionSchema,
  offlineMarkSchema,
  renamingSchema,
  reorderingSchema,
  saveSchema,
  savingSchema,
  watchEventSchema,
} from '@keva/core';
import { z } from 'zod';

/** The removal takes back this phone's own unsynced act, so it knows of no other phone's. */
const undoSchema = z.boolean();

/** Everything that a learner can do to their own data. */
const changeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('watch'), event: watchEventSchema }),
  z.object({ type: z.literal('setGoal'), goalChange: goalChangeSchema }),
  z.object({ type: z.literal('follow'), follow: followSchema }),
  z.object({ type: z.literal('unfollow'), follow: followSchema, undo: undoSchema }),
  z.object({ type: z.literal('save'), save: saveSchema }),
  z.object({ type: z.literal('unsave'), save: savingSchema, undo: undoSchema }),
  z.object({ type: z.literal('markOffline'), mark: offlineMarkSchema }),
  z.object({ type: z.literal('createCollection'), collection: newCollectionSchema }),
  z.object({ type: z.literal('renameCollection'), collection: renamingSchema }),
  z.object({ type: z.literal('reorderCollection'), collection: reorderingSchema }),
  z.object({ type: z.literal('deleteCollection'), collectionId: idSchema }),
  z.object({ type: z.literal('addToCollection'), item: collectionItemSchema }),
  z.object({ type: z.literal('removeFromCollection'), item: collectionItemSchema }),
]);

/** An entry never changes, and its key makes it safe to send twice. */
export const outboxEntrySchema = z.object({ number: z.int(), key: idSchema, change: changeSchema });

export type Change = z.infer<typeof changeSchema>;
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

/** A reorder holds its collection's whole order, so keeping each one would soon fill the outbox. */
export function supersedes(change: Change, earlier: Change): boolean {
  if (change.type !== 'reorderCollection' || earlier.type !== 'reorderCollection') return false;
  return change.collection.id === earlier.collection.id;
}
