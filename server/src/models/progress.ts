import {
  evaluateProgress,
  weekStartOf,
  wholeMinutes,
  type Day,
  type History,
  type LocalDate,
  type Progress,
} from '@keva/core';
import { and, eq, gte } from 'drizzle-orm';
import type { Sql } from '../config/database';
import { loadHistory } from './history';
import { refreshRecap } from './recaps';
import { dayRecords, streakStates } from './tables';

/**
 * Runs the streak rule over the learner's whole history and stores its output. A day depends only on
 * the days before it, so the records are rewritten from the earliest date that may have changed.
 */
export async function refreshProgress(
  tx: Sql,
  userId: string,
  today: LocalDate,
  changedDates: LocalDate[] = [],
): Promise<History & Progress> {
  const history = await loadHistory(tx, userId);
  const { days, streak } = evaluateProgress(history, today);

  const [stored] = await tx.select().from(streakStates).where(eq(streakStates.userId, userId));
  const firstChanged = [...changedDates, stored?.lastEvaluatedDate ?? today].reduce(earlier, today);

  await rewriteDayRecords(tx, userId, days, firstChanged);
  const state = { userId, ...streak, lastEvaluatedDate: today };
  await tx
    .insert(streakStates)
    .values(state)
    .onConflictDoUpdate({ target: streakStates.userId, set: state });
  if (firstChanged < weekStartOf(today)) await refreshRecap(tx, userId, days, today);

  return { ...history, days, streak };
}

async function rewriteDayRecords(
  tx: Sql,
  userId: string,
  days: Day[],
  from: LocalDate,
): Promise<void> {
  const records = days
    .filter((day) => day.localDate >= from)
    .map((day) => ({ userId, ...day, minutes: wholeMinutes(day.watchedSec) }));

  await tx
    .delete(dayRecords)
    .where(and(eq(dayRecords.userId, userId), gte(dayRecords.localDate, from)));
  if (records.length > 0) await tx.insert(dayRecords).values(records);
}

function earlier(a: LocalDate, b: LocalDate): LocalDate {
  return a < b ? a : b;
}
