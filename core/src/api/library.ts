import { z } from 'zod';
import { COLLECTION_NAME_LIMIT, SAVE_LIMIT } from '../rules/library';
import { idSchema, tidyName, timestampSchema } from './fields';

export const collectionNameSchema = z
  .string()
  .overwrite(tidyName)
  .min(1, 'Give the collection a name.')
  .refine(
    (name) => [...name].length <= COLLECTION_NAME_LIMIT,
    `A name has at most ${COLLECTION_NAME_LIMIT} characters.`,
  );

/** Names one act of saving, so that a removal can say which one it cancels. */
export const savingSchema = z.object({ clipId: idSchema, savedAt: timestampSchema });

export const saveSchema = savingSchema.extend({
  offlineRequested: z.boolean(),
  /** Enough to list the clip offline, or null once it is no longer available. */
  clip: z.object({ title: z.string(), rabbiName: z.string(), durationSec: z.int() }).nullable(),
});

export const offlineMarkSchema = saveSchema.pick({ clipId: true, offlineRequested: true });

export const collectionSchema = z.object({
  id: idSchema,
  name: collectionNameSchema,
  createdAt: timestampSchema,
  /** When it was last named. */
  updatedAt: timestampSchema,
  reorderedAt: timestampSchema,
  clipIds: z.array(idSchema).max(SAVE_LIMIT),
});

export const newCollectionSchema = collectionSchema.pick({ id: true, name: true, createdAt: true });
export const renamingSchema = collectionSchema.pick({ id: true, name: true, updatedAt: true });
export const reorderingSchema = collectionSchema.pick({
  id: true,
  clipIds: true,
  reorderedAt: true,
});
export const collectionItemSchema = z.object({ collectionId: idSchema, clipId: idSchema });

export type Saving = z.infer<typeof savingSchema>;
export type Save = z.infer<typeof saveSchema>;
export type OfflineMark = z.infer<typeof offlineMarkSchema>;
export type Collection = z.infer<typeof collectionSchema>;
export type NewCollection = z.infer<typeof newCollectionSchema>;
export type Renaming = z.infer<typeof renamingSchema>;
export type Reordering = z.infer<typeof reorderingSchema>;
export type CollectionItem = z.infer<typeof collectionItemSchema>;
