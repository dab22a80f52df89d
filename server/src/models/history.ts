import type { History } from '@keva/core';
import { eq } from 'drizzle-orm';
import type { Sql } from '../config/database';
import { dayTotals, goalChanges } from './tables';

export async function loadHistory(db: Sql, userId: string): Promise<History> {
  return {
    dayTotals: await db
      .select({
        localDate: dayTotals.localDate,
        watchedSec: dayTotals.watchedSec,
        clipsCompleted: dayTotals.clipsCompleted,
      })
      .from(dayTotals)
      .where(eq(dayTotals.userId, userId))
      .orderBy(dayTotals.localDate),
    goalChanges: await db
      .select({
        dailyGoalMinutes: goalChanges.dailyGoalMinutes,
        localDate: goalChanges.localDate,
        changedAt: goalChanges.changedAt,
      })
      .from(goalChanges)
      .where(eq(goalChanges.userId, userId))
      .orderBy(goalChanges.id),
  };
}
