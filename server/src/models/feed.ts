import type { FeedScope } from '@keva/core';
import { sql, type SQL } from 'drizzle-orm';
import type { Sql } from '../config/database';
import { topicKey } from '../lib/affinity';
import { FEED_PAGE_SIZE, mixPage, type Candidate, type Share } from '../lib/feedMix';

const RECENTLY_WATCHED_MS = 14 * 24 * 60 * 60 * 1000;
/** A page's worth from each of four rabbis or topics, or fewer from more of them. */
const CANDIDATES_PER_SHARE = 4 * FEED_PAGE_SIZE;

/** One learner's run through a feed. `served` clips have been given to it so far. */
export interface Scroll {
  userId: string;
  id: string;
  served: number;
}

/** The ids of the next page: unseen clips while any remain, then the oldest-watched. */
export async function serveFeedPage(
  db: Sql,
  scope: FeedScope,
  scroll: Scroll,
  now: Date,
): Promise<string[]> {
  if (scroll.served === 0) await forgetOldScrolls(db, scroll.userId);

  // A page whose reply was lost is asked for again, and must be the same page.
  const servedBefore = await findServedPage(db, scroll);
  if (servedBefore.length > 0) return servedBefore;

  const unseen = mixPage(await drawCandidates(db, scope, scroll, now));
  const page = unseen.length > 0 ? unseen : await findRepeats(db, scope, scroll);
  await markServed(db, scroll, page);
  return page;
}

/** A query for the listing keys that cover all the clips of a feed. */
function keysOf(scope: FeedScope, userId: string): SQL {
  switch (scope.mode) {
    case 'foryou':
      return sql`SELECT 'all' AS key`;
    case 'topic':
      return sql`SELECT ${topicKey(scope.topic)}::text AS key`;
    case 'following':
      return sql`
        SELECT 'rabbi:' || rabbi_id AS key FROM follows WHERE user_id = ${userId} ORDER BY random()`;
  }
}

async function drawCandidates(
  db: Sql,
  scope: FeedScope,
  scroll: Scroll,
  now: Date,
): Promise<Candidate[]> {
  const { userId } = scroll;
  const watchedSince = new Date(now.getTime() - RECENTLY_WATCHED_MS);

  const draw = (share: Share, keys: SQL, score: SQL): SQL => sql`
    SELECT ${share}::text AS share, drawn.clip_id AS "clipId", ${score} AS score,
      coalesce(extract(epoch FROM drawn.last_watched_at) * 1000, 0)::float AS "lastWatchedMs"
    FROM draw_unseen_clips(
      array(${keys}), ${FEED_PAGE_SIZE}, ${CANDIDATES_PER_SHARE},
      ${userId}, ${watchedSince}, ${scroll.id}
    ) AS drawn`;

  const favouriteKeys = sql`
    SELECT key FROM affinity_scores WHERE user_id = ${userId} AND score > 0
    ORDER BY score DESC, random()`;
  // Affinity moves in halves, so the random part only shuffles clips that tie.
  const affinityForClip = sql`(
    SELECT sum(score) + random() / 4 FROM listings JOIN affinity_scores USING (key)
    WHERE listings.clip_id = drawn.clip_id AND user_id = ${userId})`;

  const shares = [draw('random', keysOf(scope, userId), sql`random()`)];
  if (scope.mode === 'foryou') {
    shares.push(draw('followed', keysOf({ mode: 'following' }, userId), sql`random()`));
    shares.push(draw('affinity', favouriteKeys, affinityForClip));
  }
  const { rows } = await db.execute<Candidate>(sql.join(shares, sql` UNION ALL `));
  return rows;
}

/**
 * What this scroll has not had comes first, oldest-watched first; then it goes round again. This
 * reads the whole feed, but only once the learner has been through all of it.
 */
async function findRepeats(db: Sql, scope: FeedScope, scroll: Scroll): Promise<string[]> {
  const { rows } = await db.execute<{ clipId: string }>(sql`
    SELECT listings.clip_id AS "clipId"
    FROM listings
    LEFT JOIN watched_clips AS watched
      ON watched.user_id = ${scroll.userId} AND watched.clip_id = listings.clip_id
    LEFT JOIN served_clips AS served
      ON served.user_id = ${scroll.userId} AND served.scroll_id = ${scroll.id}
      AND served.clip_id = listings.clip_id
    WHERE listings.key = ANY (array(${keysOf(scope, scroll.userId)}))
    ORDER BY served.position NULLS FIRST, watched.last_watched_at
    LIMIT ${FEED_PAGE_SIZE}`);
  return rows.map(({ clipId }) => clipId);
}

async function findServedPage(db: Sql, scroll: Scroll): Promise<string[]> {
  const { rows } = await db.execute<{ clipId: string }>(sql`
    SELECT clip_id AS "clipId" FROM served_clips
    WHERE user_id = ${scroll.userId} AND scroll_id = ${scroll.id} AND position >= ${scroll.served}
    ORDER BY position LIMIT ${FEED_PAGE_SIZE}`);
  return rows.map(({ clipId }) => clipId);
}

async function markServed(db: Sql, scroll: Scroll, clipIds: string[]): Promise<void> {
  await db.execute(sql`
    INSERT INTO served_clips (user_id, scroll_id, clip_id, position)
    SELECT ${scroll.userId}, ${scroll.id}, clip_id, ${scroll.served} + ordinality - 1
    FROM unnest(${sql.param(clipIds)}::uuid[]) WITH ORDINALITY AS page (clip_id)
    ON CONFLICT (user_id, scroll_id, clip_id) DO UPDATE SET position = excluded.position`);
}

async function forgetOldScrolls(db: Sql, userId: string): Promise<void> {
  await db.execute(sql`
    DELETE FROM served_clips WHERE user_id = ${userId} AND served_at < now() - interval '1 day'`);
}
