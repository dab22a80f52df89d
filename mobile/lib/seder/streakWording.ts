import { shmitaThisWeek, type Day, type LocalDate, type Progress } from '@keva/core';
import { countOf } from '@/lib/format';

/** The one sentence under today's ring. */
export function describeStreak(progress: Progress, today: LocalDate): string {
  const { current } = progress.streak;
  const lastDay = progress.days.at(-1);

  if (!lastDay) return 'Finish today and your streak begins.';
  if (lastDay.localDate === today)
    return `Your streak is ${countOf(current, 'day')}. Well learned.`;
  if (current === 0) return 'A fresh start: finish today and a new streak begins.';
  if (shmitaThisWeek(progress, today)) {
    return 'This week’s Shmita is used, so today keeps your streak going.';
  }
  return `Finish today and your streak reaches ${current + 1}.`;
}

/** What a day on the calendar did to the streak. */
export function explainDay(progress: Progress, date: LocalDate, today: LocalDate): string {
  const day = findDay(progress, date);
  if (!day) {
    return date === today
      ? describeStreak(progress, today)
      : 'This was before your first learned day, so it cost you nothing.';
  }

  const { status, streakBefore, streakAfter } = day;
  if (status === 'learned') {
    return streakBefore === 0
      ? 'You met your goal, and a streak began.'
      : `You met your goal, and your streak grew to ${streakAfter}.`;
  }
  if (status === 'shmita') {
    const held = streakAfter > 0 ? `, so your streak held at ${streakAfter}` : '';
    return `This was the week’s Shmita day${held}. Each Sunday brings a new one.`;
  }
  return streakBefore === 0
    ? 'No streak was running, so nothing was lost.'
    : `The week’s Shmita was already used, so a streak of ${streakBefore} ended here.`;
}

export function findDay({ days }: Progress, date: LocalDate): Day | undefined {
  return days.findLast((day) => day.localDate === date);
}

export const STATUS_NAMES = { learned: 'Learned', shmita: 'Shmita', missed: 'Missed' };
