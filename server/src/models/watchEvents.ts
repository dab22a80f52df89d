import { addToDayTotals, type DayTotal, type LocalDate } from '@keva/core';
import { inArray, sql } from 'drizzle-orm';
import type { Sql } from '../config/database';
import { pointsForEvents, type ClipEvent } from '../lib/affinity';
import { addAffinity } from './affinity';
import { refreshProgress } from './progress';
import { clips, dayTotals, watchedClips, watchEvents } from './tables';

type ClipSubjects = Map<string, { rabbiId: string; topics: string[] }>;

/** Withdrawn clips are found too: the time spent on them was real. */
export async function findClipSubjects(db: Sql, clipIds: string[]): Promise<ClipSubjects> {
  const rows = await db
    .select({ id: clips.id, rabbiId: clips.rabbiId, topics: clips.topics })
    .from(clips)
    .where(inArray(clips.id, clipIds));
  return new Map(rows.map(({ id, ...subject }) => [id, subject]));
}

/** Stores the events and all that follows from them. An event that is already stored adds nothing. */
export async function recordEvents(
  tx: Sql,
  userId: string,
  events: ClipEvent[],
  today: LocalDate,
): Promise<void> {
  const newEvents = await insertNewEvents(tx, userId, events);
  if (newEvents.length === 0) return;

  await addDayTotals(tx, userId, newEvents);
  await markWatched(tx, userId, newEvents);
  await addAffinity(tx, userId, pointsForEvents(newEvents));
  const changedDates = newEvents.map((event) => event.localDate);
  await refreshProgress(tx, userId, today, changedDates);
}

async function insertNewEvents(tx: Sql, userId: string, events: ClipEvent[]): Promise<ClipEvent[]> {
  if (events.length === 0) return [];
  const eventsById = new Map(events.map((event) => [event.id, event]));
  const inserted = await tx
    .insert(watchEvents)
    .values([...eventsById.values()].map((event) => ({ userId, ...event })))
    .onConflictDoNothing()
    .returning({ id: watchEvents.id });
  return inserted.flatMap(({ id }) => eventsById.get(id) ?? []);
}

async function addDayTotals(tx: Sql, userId: string, events: ClipEvent[]): Promise<void> {
  const additions = events.reduce<DayTotal[]>(addToDayTotals, []);
  await tx
    .insert(dayTotals)
    .values(additions.map((addition) => ({ userId, ...addition })))
    .onConflictDoUpdate({
      target: [dayTotals.userId, dayTotals.localDate],
      set: {
        watchedSec: sql`${dayTotals.watchedSec} + excluded.watched_sec`,
        clipsCompleted: sql`${dayTotals.clipsCompleted} + excluded.clips_completed`,
      },
    });
}

async function markWatched(tx: Sql, userId: string, events: ClipEvent[]): Promise<void> {
  const oldestFirst = events.toSorted((a, b) => a.createdAt.localeCompare(b.createdAt));
  const latestByClip = new Map(oldestFirst.map((event) => [event.clipId, event.createdAt]));
  await tx
    .insert(watchedClips)
    .values([...latestByClip].map(([clipId, lastWatchedAt]) => ({ userId, clipId, lastWatchedAt })))
    .onConflictDoUpdate({
      target: [watchedClips.userId, watchedClips.clipId],
      set: {
        lastWatchedAt: sql`greatest(${watchedClips.lastWatchedAt}, excluded.last_watched_at)`,
      },
    });
}
