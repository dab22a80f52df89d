import {
  SEARCH_RESULT_LIMIT,
  type ClipFacts,
  type Rabbi,
  type Topic,
  type TranscriptHit,
} from '@keva/core';
import { and, desc, sql, type SQL } from 'drizzle-orm';
import type { Sql } from '../config/database';
import { snippetOf, wordsOf } from '../lib/snippets';
import { findClips } from './clips';
import { gavePermission, RABBI_FIELDS } from './rabbis';
import { rabbis } from './tables';

/** Enough matching cues to fill a page with different clips. */
const CUE_MATCH_LIMIT = 10 * SEARCH_RESULT_LIMIT;
/** A common word fills the page from this many cues, and the index's long list for it goes unread. */
const CUES_READ_BEFORE_INDEX = 5000;

type MatchedCue = { clipId: string; startMs: number; text: string };
type HitRow = Omit<TranscriptHit, 'clip'> & { clip: ClipFacts };

// As subqueries, so that each is worked out once and not for every row.
const asPhrase = (typed: string): SQL => sql`(SELECT search_query(${typed}, '<->'))`;
const allWords = (typed: string): SQL => sql`(SELECT search_query(${typed}, '&'))`;
const anyWord = (typed: string): SQL => sql`(SELECT search_query(${typed}, '|'))`;

export function searchRabbis(db: Sql, typed: string): Promise<Rabbi[]> {
  return db
    .select(RABBI_FIELDS)
    .from(rabbis)
    .where(and(gavePermission, sql`search @@ ${allWords(typed)}`))
    .orderBy(desc(rabbis.clipCount), rabbis.name)
    .limit(SEARCH_RESULT_LIMIT);
}

export async function searchTopics(db: Sql, typed: string): Promise<Topic[]> {
  const { rows } = await db.execute<Topic>(sql`
    SELECT name, clip_count AS "clipCount" FROM topics
    WHERE clip_count > 0 AND search @@ ${allWords(typed)}
    ORDER BY clip_count DESC, name LIMIT ${SEARCH_RESULT_LIMIT}`);
  return rows;
}

/** One hit a clip. Cues that hold the words as a phrase come before those that merely hold them. */
export async function searchTranscripts(db: Sql, typed: string): Promise<HitRow[]> {
  const found = await findCues(db, asPhrase(typed));
  if (found.length < SEARCH_RESULT_LIMIT && wordsOf(typed).length > 1) {
    const scattered = await findCues(db, allWords(typed));
    found.push(...scattered.filter((cue) => found.every(({ clipId }) => clipId !== cue.clipId)));
  }

  const cues = found.slice(0, SEARCH_RESULT_LIMIT);
  const clipIds = cues.map((cue) => cue.clipId);
  const [clips, matchedWords] = await Promise.all([
    findClips(db, clipIds),
    findMatchedWords(db, cues, typed),
  ]);
  return cues.flatMap(({ clipId, startMs, text }) => {
    const clip = clips.find(({ id }) => id === clipId);
    return clip ? { clip, startMs, snippet: snippetOf(text, matchedWords) } : [];
  });
}

/** Stops at the first matches that it meets, so a common word costs no more than a rare one. */
async function findCues(db: Sql, query: SQL): Promise<MatchedCue[]> {
  const { rows } = await db.execute<MatchedCue>(sql`
    WITH first_cues AS (
      SELECT clip_id, start_ms, text, search FROM transcript_cues LIMIT ${CUES_READ_BEFORE_INDEX}
    ), from_index AS MATERIALIZED (
      SELECT clip_id, start_ms, text FROM transcript_cues WHERE search @@ ${query}
    ), matches AS (
      SELECT clip_id, start_ms, text FROM first_cues WHERE search @@ ${query}
      UNION ALL SELECT * FROM from_index
    ), visible_matches AS (
      SELECT matches.* FROM matches,
        LATERAL (SELECT FROM listings WHERE listings.clip_id = matches.clip_id LIMIT 1) AS listed
      LIMIT ${CUE_MATCH_LIMIT}
    )
    SELECT DISTINCT ON (clip_id) clip_id AS "clipId", start_ms AS "startMs", text
    FROM visible_matches ORDER BY clip_id, start_ms LIMIT ${SEARCH_RESULT_LIMIT}`);
  return rows;
}

/** Asks PostgreSQL which of the cues' own words matched, so that folding is written only there. */
async function findMatchedWords(db: Sql, cues: MatchedCue[], typed: string): Promise<Set<string>> {
  const words = [...new Set(cues.flatMap((cue) => wordsOf(cue.text)))];
  const { rows } = await db.execute<{ word: string }>(sql`
    SELECT word FROM unnest(${sql.param(words)}::text[]) AS word
    WHERE search_vector(word) @@ ${anyWord(typed)}`);
  return new Set(rows.map(({ word }) => word));
}
