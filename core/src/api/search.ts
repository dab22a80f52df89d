import { z } from 'zod';
import { clipSchema, rabbiSchema, type Rabbi } from './catalogue';

export const SEARCH_MIN_LENGTH = 2;
export const SEARCH_LENGTH_LIMIT = 200;
export const SEARCH_RESULT_LIMIT = 30;
export const SEARCH_TABS = ['rabbis', 'topics', 'transcripts'] as const;

const topicSchema = z.object({ name: z.string(), clipCount: z.int() });

const transcriptHitSchema = z.object({
  clip: clipSchema,
  startMs: z.int(),
  /** The cue's own words, in runs that match and runs that do not. */
  snippet: z.array(z.object({ text: z.string(), isMatch: z.boolean() })),
});

export type SearchTab = (typeof SEARCH_TABS)[number];
export type Topic = z.infer<typeof topicSchema>;
export type TranscriptHit = z.infer<typeof transcriptHitSchema>;

export interface SearchResults {
  rabbis: Rabbi;
  topics: Topic;
  transcripts: TranscriptHit;
}

export const searchReplySchemas: {
  [Tab in SearchTab]: z.ZodType<{ results: SearchResults[Tab][] }>;
} = {
  rabbis: z.object({ results: z.array(rabbiSchema) }),
  topics: z.object({ results: z.array(topicSchema) }),
  transcripts: z.object({ results: z.array(transcriptHitSchema) }),
};
