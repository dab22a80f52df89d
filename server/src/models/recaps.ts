import {
  buildRecap,
  recapWeekStart,
  weekStartOf,
  type Day,
  type LocalDate,
  type Recap,
  type RecapFigures,
} from '@keva/core';
import { and, eq, gte, lt } from 'drizzle-orm';
import type { Sql } from '../config/database';
import { findRabbis } from './rabbis';
import { clips, watchEvents, weeklyRecaps } from './tables';

/** Replaces the learner's stored recap with that of the last completed week. */
export async function refreshRecap(
  tx: Sql,
  userId: string,
  days: Day[],
  today: LocalDate,
): Promise<void> {
  const figures = await figuresOfLastWeek(tx, userId, days, today);
  await tx.delete(weeklyRecaps).where(eq(weeklyRecaps.userId, userId));
  if (!figures) return;

  const topRabbiIds = figures.topRabbis.map(({ rabbiId }) => rabbiId);
  await tx.insert(weeklyRecaps).values({ userId, ...figures, topRabbiIds });
}

/** The recap as the app shows it. A rabbi who has withdrawn permission is not named. */
export async function describeRecap(
  db: Sql,
  userId: string,
  days: Day[],
  today: LocalDate,
): Promise<Recap | null> {
  const figures = await figuresOfLastWeek(db, userId, days, today);
  if (!figures) return null;

  const topRabbiIds = figures.topRabbis.map(({ rabbiId }) => rabbiId);
  const visibleRabbis = await findRabbis(db, topRabbiIds);
  const topRabbis = figures.topRabbis.flatMap(({ rabbiId, watchedSec }) => {
    const rabbi = visibleRabbis.find(({ id }) => id === rabbiId);
    return rabbi ? { id: rabbi.id, name: rabbi.name, photoUrl: rabbi.photoUrl, watchedSec } : [];
  });
  return { ...figures, topRabbis };
}

async function figuresOfLastWeek(
  db: Sql,
  userId: string,
  days: Day[],
  today: LocalDate,
): Promise<RecapFigures | null> {
  const weekStart = recapWeekStart(today);
  const events = await db
    .select({
      clipId: watchEvents.clipId,
      rabbiId: clips.rabbiId,
      localDate: watchEvents.localDate,
      watchedSec: watchEvents.watchedSec,
      completed: watchEvents.completed,
    })
    .from(watchEvents)
    .innerJoin(clips, eq(clips.id, watchEvents.clipId))
    .where(
      and(
        eq(watchEvents.userId, userId),
        gte(watchEvents.localDate, weekStart),
        lt(watchEvents.localDate, weekStartOf(today)),
      ),
    );
  return buildRecap(weekStart, events, days);
}
