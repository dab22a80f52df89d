import { z } from 'zod';
import { DAILY_GOALS } from '../rules/goal';
import { idSchema, localDateSchema, timestampSchema } from './fields';

export const WATCH_EVENT_BATCH_LIMIT = 500;
/** A swipe away within this many seconds is a skip. */
export const SKIP_WINDOW_SEC = 5;
const WATCHED_SEC_LIMIT = 6 * 60 * 60;

export const goalChangeSchema = z.object({
  dailyGoalMinutes: z.literal(DAILY_GOALS, 'The daily goal must be 10, 20 or null (no limit).'),
  localDate: localDateSchema,
  changedAt: timestampSchema,
});

export const watchEventSchema = z.object({
  id: idSchema,
  clipId: idSchema,
  watchedSec: z
    .int('Seconds must be a whole number.')
    .min(0, 'Seconds cannot be negative.')
    .max(WATCHED_SEC_LIMIT, `One event holds at most ${WATCHED_SEC_LIMIT} seconds.`),
  completed: z.boolean(),
  skipped: z.boolean().default(false),
  localDate: localDateSchema,
  createdAt: timestampSchema,
});

/** Its events are checked one by one, so that a bad one does not cost the rest of its batch. */
export const watchEventBatchSchema = z.object({
  events: z
    .array(z.unknown())
    .max(WATCH_EVENT_BATCH_LIMIT, `A batch holds at most ${WATCH_EVENT_BATCH_LIMIT} events.`),
});

export const watchEventReplySchema = z.object({
  passedOver: z.array(z.object({ index: z.int(), id: z.string().nullable(), reason: z.string() })),
});

export type WatchEvent = z.infer<typeof watchEventSchema>;
export type WatchEventReply = z.infer<typeof watchEventReplySchema>;
