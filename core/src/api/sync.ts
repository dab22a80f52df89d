import { z } from 'zod';
import { DAY_STATUSES } from '../rules/streak';
import { rabbiSummarySchema } from './catalogue';
import { idSchema, localDateSchema, timestampSchema } from './fields';
import { goalChangeSchema } from './learning';
import { collectionSchema, saveSchema } from './library';

export const followSchema = z.object({ rabbiId: idSchema, createdAt: timestampSchema });

const recapSchema = z.object({
  weekStart: localDateSchema,
  minutes: z.int(),
  clipsCompleted: z.int(),
  daysLearned: z.int(),
  topRabbis: z.array(rabbiSummarySchema.extend({ watchedSec: z.int() })),
});

/** The learner's own data, as a phone stores it. It holds no signed URL. */
export const snapshotSchema = z.object({
  learner: z.object({ email: z.string().nullable(), displayName: z.string().nullable() }),
  goalChanges: z.array(goalChangeSchema),
  dayTotals: z.array(
    z.object({ localDate: localDateSchema, watchedSec: z.int(), clipsCompleted: z.int() }),
  ),
  recap: recapSchema.nullable(),
  follows: z.array(followSchema),
  /** Newest first. */
  saves: z.array(saveSchema),
  collections: z.array(collectionSchema),
});

export const syncReplySchema = snapshotSchema.extend({
  /** The date that the server used. It differs from the one sent when the phone's clock is wrong. */
  today: localDateSchema,
  days: z.array(z.object({ localDate: localDateSchema, status: z.enum(DAY_STATUSES) })),
  streak: z.object({ current: z.int(), longest: z.int() }),
});

export type Follow = z.infer<typeof followSchema>;
export type Recap = z.infer<typeof recapSchema>;
export type Snapshot = z.infer<typeof snapshotSchema>;
export type SyncReply = z.infer<typeof syncReplySchema>;
