import type { LocalDate } from './dates';

export const SECONDS_PER_MINUTE = 60;

/** Minutes a day. `null` is "no limit", which one completed clip meets. */
export const DAILY_GOALS = [10, 20, null] as const;
export type DailyGoal = (typeof DAILY_GOALS)[number];

export interface GoalChange {
  dailyGoalMinutes: DailyGoal;
  /** The first day that the change applies to. */
  localDate: LocalDate;
  changedAt: string;
}

export interface DayTotal {
  localDate: LocalDate;
  watchedSec: number;
  clipsCompleted: number;
}

/** All that the days and the streak are derived from. Neither list needs to be in order. */
export interface History {
  dayTotals: DayTotal[];
  goalChanges: GoalChange[];
}

/** The most recently made change dated `date` or earlier; `undefined` if none was chosen yet. */
export function goalOn(goalChanges: GoalChange[], date: LocalDate): DailyGoal | undefined {
  let latest: GoalChange | undefined;
  for (const change of goalChanges) {
    if (change.localDate > date) continue;
    if (!latest || change.changedAt >= latest.changedAt) latest = change;
  }
  return latest?.dailyGoalMinutes;
}

/** How much of the goal is done, from 0 to 1. */
export function goalFraction(total: DayTotal, goal: DailyGoal | undefined): number {
  if (goal === undefined) return 0;
  if (goal === null) return Math.min(total.clipsCompleted, 1);
  return Math.min(total.watchedSec / (goal * SECONDS_PER_MINUTE), 1);
}

export function meetsGoal(total: DayTotal, goal: DailyGoal | undefined): boolean {
  return goalFraction(total, goal) === 1;
}

export function wholeMinutes(seconds: number): number {
  return Math.floor(seconds / SECONDS_PER_MINUTE);
}

/**
 * A change that arrives late keeps its date, unless that would take "learned" from a day that is
 * over. Then it applies from `today`.
 */
export function placeGoalChange(
  history: History,
  change: GoalChange,
  today: LocalDate,
): GoalChange {
  const changesWithIt = [...history.goalChanges, change];
  const undoesLearnedDay = history.dayTotals.some(
    (total) =>
      total.localDate < today &&
      meetsGoal(total, goalOn(history.goalChanges, total.localDate)) &&
      !meetsGoal(total, goalOn(changesWithIt, total.localDate)),
  );
  return undoesLearnedDay ? { ...change, localDate: today } : change;
}
