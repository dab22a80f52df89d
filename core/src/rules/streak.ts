import { datesThrough, weekStartOf, type LocalDate } from './dates';
import { emptyDay } from './dayTotals';
import { goalOn, meetsGoal, type DayTotal, type History } from './goal';

export const DAY_STATUSES = ['learned', 'shmita', 'missed'] as const;
export type DayStatus = (typeof DAY_STATUSES)[number];

export interface Day extends DayTotal {
  status: DayStatus;
  streakBefore: number;
  streakAfter: number;
}

export interface Progress {
  /** Every day since the first learned one, oldest first. Today is among them once it is learned. */
  days: Day[];
  streak: { current: number; longest: number };
}

/** The one rule for days and the streak. The phone and the server both call it. */
export function evaluateProgress(history: History, today: LocalDate): Progress {
  const totals = new Map(history.dayTotals.map((total) => [total.localDate, total]));
  const learnedDates = findLearnedDates(history);
  const [firstLearnedDate = today] = [...learnedDates].sort();

  const days: Day[] = [];
  const streak = { current: 0, longest: 0 };
  let weekOfLastShmita: LocalDate | undefined;

  for (const date of datesThrough(firstLearnedDate, today)) {
    const streakBefore = streak.current;
    let status: DayStatus;

    if (learnedDates.has(date)) {
      status = 'learned';
      streak.current += 1;
    } else if (date === today) {
      // Until today is over, it is neither missed nor Shmita.
      break;
    } else if (weekOfLastShmita !== weekStartOf(date)) {
      status = 'shmita';
      weekOfLastShmita = weekStartOf(date);
    } else {
      status = 'missed';
      streak.current = 0;
    }

    streak.longest = Math.max(streak.longest, streak.current);
    const total = totals.get(date) ?? emptyDay(date);
    days.push({ status, streakBefore, streakAfter: streak.current, ...total });
  }

  return { days, streak };
}

/** The day that spent this week's Shmita, if any did. */
export function shmitaThisWeek({ days }: Progress, today: LocalDate): Day | undefined {
  const weekStart = weekStartOf(today);
  return days.find((day) => day.localDate >= weekStart && day.status === 'shmita');
}

function findLearnedDates({ dayTotals, goalChanges }: History): Set<LocalDate> {
  const learned = dayTotals.filter((total) =>
    meetsGoal(total, goalOn(goalChanges, total.localDate)),
  );
  return new Set(learned.map((total) => total.localDate));
}
