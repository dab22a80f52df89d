import { meetsGoal, wholeMinutes, type DailyGoal } from '@keva/core';
import { countOf } from '@/lib/format';
import type { DayStanding } from '@/lib/store/progress';

export function nameGoal(goal: DailyGoal): string {
  return goal === null ? 'No limit' : countOf(goal, 'minute');
}

/** The number inside a ring: minutes, or with no limit, the one clip that the day needs. */
export function ringFigure({ goal, watchedSec, clipsCompleted }: DayStanding): number {
  return goal === null ? Math.min(clipsCompleted, 1) : wholeMinutes(watchedSec);
}

/** "4 of 10 minutes", or "0 of 1 clip · 4 minutes". */
export function describeStanding(day: DayStanding): string {
  if (day.goal !== null) return `${ringFigure(day)} of ${day.goal} minutes`;
  return `${ringFigure(day)} of 1 clip · ${countOf(wholeMinutes(day.watchedSec), 'minute')}`;
}

export function headlineFor(today: DayStanding): string {
  if (meetsGoal(today, today.goal)) return 'Today is done';
  if (today.goal === null) return 'One clip to go';
  return `${countOf(today.goal - wholeMinutes(today.watchedSec), 'minute')} to go`;
}

/** What choosing `goal` would do to today. */
export function describeGoalChange(today: DayStanding, goal: DailyGoal): string {
  const isDone = meetsGoal(today, today.goal);
  if (meetsGoal(today, goal)) return isDone ? 'Today stays done.' : 'This finishes today at once.';

  const needed =
    goal === null
      ? 'one finished clip'
      : countOf(goal - wholeMinutes(today.watchedSec), 'more minute');
  return isDone ? `This reopens today: it will need ${needed}.` : `Today will need ${needed}.`;
}
