import { placeGoalChange, type GoalChange, type LocalDate } from '@keva/core';
import { eq } from 'drizzle-orm';
import type { Sql } from '../config/database';
import { loadHistory } from './history';
import { refreshProgress } from './progress';
import { goalChanges, users } from './tables';

export async function changeGoal(
  tx: Sql,
  userId: string,
  change: GoalChange,
  today: LocalDate,
): Promise<void> {
  const history = await loadHistory(tx, userId);
  const { changedAt, dailyGoalMinutes } = change;
  const isRepeat = history.goalChanges.some(
    (known) => known.changedAt === changedAt && known.dailyGoalMinutes === dailyGoalMinutes,
  );
  if (isRepeat) return;

  const placed = placeGoalChange(history, change, today);
  await tx.insert(goalChanges).values({ userId, ...placed });

  const isNewest = history.goalChanges.every((known) => known.changedAt <= changedAt);
  if (isNewest) await tx.update(users).set({ dailyGoalMinutes }).where(eq(users.id, userId));

  await refreshProgress(tx, userId, today, [placed.localDate]);
}
