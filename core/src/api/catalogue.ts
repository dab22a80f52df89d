import { z } from 'zod';
import { idSchema } from './fields';

export const rabbiSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  /** Absolute and unsigned, so it may be stored. */
  photoUrl: z.string(),
});

export const rabbiSchema = rabbiSummarySchema.extend({ bio: z.string(), clipCount: z.int() });

export const rabbiPageSchema = z.object({
  rabbis: z.array(rabbiSchema),
  nextCursor: z.string().nullable(),
});

export const clipMediaSchema = z.object({ videoUrl: z.string(), thumbnailUrl: z.string() });

/** A clip without its signed URLs, so it may be stored. */
const clipFactsSchema = z.object({
  id: idSchema,
  title: z.string(),
  topics: z.array(z.string()),
  durationSec: z.int(),
  hasTranscript: z.boolean(),
  rabbi: rabbiSummarySchema,
});

export const clipSchema = clipFactsSchema.extend(clipMediaSchema.shape);

export const lookedUpClipSchema = clipFactsSchema.extend({ transcriptHash: z.string() });
export const clipLookupReplySchema = z.object({ clips: z.array(lookedUpClipSchema) });

export const clipPageSchema = z.object({
  clips: z.array(clipSchema),
  nextCursor: z.string().nullable(),
});

const timingSchema = z.object({ startMs: z.number(), endMs: z.number() });

export const cueSchema = timingSchema.extend({
  index: z.int(),
  text: z.string(),
  words: z.array(timingSchema.extend({ w: z.string() })),
});

export const transcriptSchema = z.object({ cues: z.array(cueSchema) });

export type FeedScope = { mode: 'foryou' | 'following' } | { mode: 'topic'; topic: string };

export type Cue = z.infer<typeof cueSchema>;
export type RabbiSummary = z.infer<typeof rabbiSummarySchema>;
export type Rabbi = z.infer<typeof rabbiSchema>;
export type RabbiPage = z.infer<typeof rabbiPageSchema>;
export type ClipMedia = z.infer<typeof clipMediaSchema>;
export type ClipFacts = z.infer<typeof clipFactsSchema>;
export type Clip = z.infer<typeof clipSchema>;
export type ClipPage = z.infer<typeof clipPageSchema>;
