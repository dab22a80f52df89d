import { addDays, DAYS_IN_WEEK, weekOf, weekStartOf, type LocalDate } from './dates';
import type { Watched } from './dayTotals';
import { wholeMinutes } from './goal';
import type { Day } from './streak';

const TOP_RABBI_LIMIT = 3;

export interface RecapEvent extends Watched {
  clipId: string;
  rabbiId: string;
}

interface RabbiTime {
  rabbiId: string;
  watchedSec: number;
}

export interface RecapFigures {
  weekStart: LocalDate;
  minutes: number;
  clipsCompleted: number;
  daysLearned: number;
  topRabbis: RabbiTime[];
}

/** The Sunday of the last completed week. */
export function recapWeekStart(today: LocalDate): LocalDate {
  return addDays(weekStartOf(today), -DAYS_IN_WEEK);
}

/** A week with no learning has no recap. */
export function buildRecap(
  weekStart: LocalDate,
  events: RecapEvent[],
  days: Day[],
): RecapFigures | null {
  const week = new Set(weekOf(weekStart));
  const weekEvents = events.filter((event) => week.has(event.localDate));
  const watchedSec = weekEvents.reduce((sum, event) => sum + event.watchedSec, 0);
  if (watchedSec === 0) return null;

  const completed = weekEvents.filter((event) => event.completed);
  return {
    weekStart,
    minutes: wholeMinutes(watchedSec),
    clipsCompleted: new Set(completed.map((event) => event.clipId)).size,
    daysLearned: days.filter((day) => week.has(day.localDate) && day.status === 'learned').length,
    topRabbis: rankRabbis(weekEvents).slice(0, TOP_RABBI_LIMIT),
  };
}

function rankRabbis(events: RecapEvent[]): RabbiTime[] {
  const seconds = new Map<string, number>();
  for (const { rabbiId, watchedSec } of events) {
    seconds.set(rabbiId, (seconds.get(rabbiId) ?? 0) + watchedSec);
  }
  return [...seconds]
    .map(([rabbiId, watchedSec]) => ({ rabbiId, watchedSec }))
    .filter((rabbi) => rabbi.watchedSec > 0)
    .sort((a, b) => b.watchedSec - a.watchedSec || a.rabbiId.localeCompare(b.rabbiId));
}
