import type { LocalDate } from './dates';
import type { DayTotal } from './goal';

/** The part of a watch event that counts toward its day. */
export interface Watched {
  localDate: LocalDate;
  watchedSec: number;
  completed: boolean;
}

export function emptyDay(localDate: LocalDate): DayTotal {
  return { localDate, watchedSec: 0, clipsCompleted: 0 };
}

export function totalOn(dayTotals: DayTotal[], date: LocalDate): DayTotal {
  return dayTotals.findLast((total) => total.localDate === date) ?? emptyDay(date);
}

export function addToDay(total: DayTotal, watched: Watched): DayTotal {
  return {
    localDate: total.localDate,
    watchedSec: total.watchedSec + watched.watchedSec,
    clipsCompleted: total.clipsCompleted + (watched.completed ? 1 : 0),
  };
}

export function addToDayTotals(dayTotals: DayTotal[], watched: Watched): DayTotal[] {
  const otherDays = dayTotals.filter((total) => total.localDate !== watched.localDate);
  return [...otherDays, addToDay(totalOn(dayTotals, watched.localDate), watched)];
}
