import { addDays, dateReader, localDateSchema, type LocalDate } from '@keva/core';
import { z } from 'zod';
import type { Learner } from '../models/learners';

/** UTC+14, where each date arrives first. */
const FIRST_ZONE = 'Pacific/Kiritimati';

/** What a phone may say of where and when it is, in a request's query. */
const deviceSchema = z.object({ today: localDateSchema, timezone: z.string() }).partial();

/** One for each zone. A reader holds native memory that the garbage collector is slow to free. */
const readers = new Map<string, (instant: Date) => LocalDate>();

/** Reads a phone's dates, and replaces those that only a wrong clock could give. */
export interface LearnerCalendar {
  timezone: string;
  today: LocalDate;
  believableDate(date: LocalDate): LocalDate;
}

export function calendarOf(learner: Learner, query: unknown, now: Date): LearnerCalendar {
  const device = deviceSchema.parse(query);
  const timezone = timeZoneOr(device.timezone ?? learner.timezone, learner.timezone);

  const currentDate = readerFor(timezone)(now);
  const earliest = addDays(readerFor(timezone)(new Date(learner.createdAt)), -1);
  const latest = readerFor(FIRST_ZONE)(now);
  const believableDate = (date: LocalDate): LocalDate =>
    date >= earliest && date <= latest ? date : currentDate;

  return { timezone, today: believableDate(device.today ?? currentDate), believableDate };
}

/** A timestamp in the future is read as now. */
export function believableTimestamp(timestamp: string, now: Date): string {
  const time = Math.min(Date.parse(timestamp), now.getTime());
  // PostgreSQL has no year 0, so nothing goes back further than 1970.
  return new Date(Math.max(time, 0)).toISOString();
}

/** A zone that this server does not know must not lock a learner out. */
export function timeZoneOr(name: string, fallback: string): string {
  try {
    readerFor(name);
    return name;
  } catch {
    return fallback;
  }
}

function readerFor(timezone: string): (instant: Date) => LocalDate {
  const key = timezone.toLowerCase();
  const reader = readers.get(key) ?? dateReader(key);
  readers.set(key, reader);
  return reader;
}
