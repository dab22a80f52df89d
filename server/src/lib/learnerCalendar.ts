import { addDays, localDateAt, localDateSchema, type LocalDate } from '@keva/core';
import { z } from 'zod';
import type { Learner } from '../models/learners';

/** UTC+14, where each date arrives first. */
const FIRST_ZONE = 'Pacific/Kiritimati';

/** What a phone may say of where and when it is, in a request's query. */
const deviceSchema = z.object({ today: localDateSchema, timezone: z.string() }).partial();

/** Reads a phone's dates, and replaces those that only a wrong clock could give. */
export interface LearnerCalendar {
  timezone: string;
  today: LocalDate;
  believableDate(date: LocalDate): LocalDate;
}

export function calendarOf(learner: Learner, query: unknown, now: Date): LearnerCalendar {
  const device = deviceSchema.parse(query);
  const timezone = timeZoneOr(device.timezone ?? learner.timezone, learner.timezone);

  const currentDate = localDateAt(now, timezone);
  const earliest = addDays(localDateAt(new Date(learner.createdAt), timezone), -1);
  const latest = localDateAt(now, FIRST_ZONE);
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
  if (name === fallback) return name;
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    return name;
  } catch {
    return fallback;
  }
}
