import { followSchema, goalChangeSchema, idSchema, watchEventSchema } from '@keva/core';
import { z } from 'zod';

/** Everything that a learner can do to their own data. */
const changeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('watch'), event: watchEventSchema }),
  z.object({ type: z.literal('setGoal'), goalChange: goalChangeSchema }),
  z.object({ type: z.literal('follow'), follow: followSchema }),
  z.object({ type: z.literal('unfollow'), follow: followSchema }),
]);

/** An entry never changes, and its key makes it safe to send twice. */
export const outboxEntrySchema = z.object({ number: z.int(), key: idSchema, change: changeSchema });

export type Change = z.infer<typeof changeSchema>;
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
