import type { ClipFacts, Cue } from '@keva/core';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Sql } from '../config/database';
import { LIST_PAGE_SIZE } from '../lib/paging';
import { Refusal } from '../lib/refusal';
import { transcriptCues, visibleClips } from './tables';

const CLIP_FIELDS = {
  id: visibleClips.id,
  title: visibleClips.title,
  topics: visibleClips.topics,
  durationSec: visibleClips.durationSec,
  hasTranscript: visibleClips.hasTranscript,
  rabbi: {
    id: visibleClips.rabbiId,
    name: visibleClips.rabbiName,
    photoUrl: visibleClips.rabbiPhotoUrl,
  },
};

const GONE = 'This clip is no longer available.';

/** The visible clips among `ids`, in the order of `ids`. */
export async function findClips(db: Sql, ids: string[]): Promise<ClipFacts[]> {
  const rows = await db.select(CLIP_FIELDS).from(visibleClips).where(inArray(visibleClips.id, ids));
  const clipsById = new Map(rows.map((clip) => [clip.id, clip]));
  return ids.flatMap((id) => clipsById.get(id) ?? []);
}

export async function requireClip(db: Sql, id: string): Promise<ClipFacts> {
  const [clip] = await findClips(db, [id]);
  if (!clip) throw new Refusal('not_found', GONE);
  return clip;
}

/** Newest first, starting after the clip whose id is the cursor. */
export function listClipsOfRabbi(
  db: Sql,
  rabbiId: string,
  cursor: string | undefined,
): Promise<ClipFacts[]> {
  const afterCursor = sql`
    (published_at, id) < (SELECT published_at, id FROM clips WHERE id = ${cursor})`;
  return db
    .select(CLIP_FIELDS)
    .from(visibleClips)
    .where(and(eq(visibleClips.rabbiId, rabbiId), afterCursor.if(cursor)))
    .orderBy(desc(visibleClips.publishedAt), desc(visibleClips.id))
    .limit(LIST_PAGE_SIZE);
}

export function listCues(db: Sql, clipId: string): Promise<Cue[]> {
  const { index, startMs, endMs, text, words } = transcriptCues;
  return db
    .select({ index, startMs, endMs, text, words })
    .from(transcriptCues)
    .where(eq(transcriptCues.clipId, clipId))
    .orderBy(startMs, index);
}

/** By clip id, for those that have cues. A hash changes when any of its cues does. */
export async function hashTranscripts(db: Sql, clipIds: string[]): Promise<Map<string, string>> {
  const { rows } = await db.execute<{ id: string; hash: string }>(sql`
    SELECT clip_id AS id, md5(string_agg((start_ms, end_ms, text, words)::text, '' ORDER BY index)) AS hash
    FROM transcript_cues WHERE clip_id = ANY (${sql.param(clipIds)}::uuid[]) GROUP BY clip_id`);
  return new Map(rows.map(({ id, hash }) => [id, hash]));
}

export async function requireMediaKeys(
  db: Sql,
  id: string,
): Promise<{ videoKey: string; thumbnailKey: string }> {
  const [keys] = await db
    .select({ videoKey: visibleClips.videoKey, thumbnailKey: visibleClips.thumbnailKey })
    .from(visibleClips)
    .where(eq(visibleClips.id, id));
  if (!keys) throw new Refusal('not_found', GONE);
  return keys;
}
