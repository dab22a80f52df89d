import { addDays, weekOf, weekStartOf, DAYS_IN_WEEK, type LocalDate } from '@keva/core';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { toJewishDate } from 'jewish-date';

const LONGEST_MONTH_DAYS = 31;
const MONTH_SPELLINGS: Record<string, string> = {
  Tishri: 'Tishrei',
  Iyyar: 'Iyar',
  AdarI: 'Adar I',
  AdarII: 'Adar II',
};

export function monthStartOf(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function monthBefore(monthStart: LocalDate): LocalDate {
  return monthStartOf(addDays(monthStart, -1));
}

export function monthAfter(monthStart: LocalDate): LocalDate {
  return monthStartOf(addDays(monthStart, LONGEST_MONTH_DAYS));
}

/** Whole weeks, so the first and the last may hold days of the neighbouring months. */
export function weeksOfMonth(monthStart: LocalDate): LocalDate[][] {
  const weeks: LocalDate[][] = [];
  const end = monthAfter(monthStart);
  for (let sunday = weekStartOf(monthStart); sunday < end; sunday = addDays(sunday, DAYS_IN_WEEK)) {
    weeks.push(weekOf(sunday));
  }
  return weeks;
}

const PATTERNS = {
  initial: 'EEEEE',
  shortWeekday: 'EEE',
  weekday: 'EEEE',
  dayOfMonth: 'd',
  dayAndMonth: 'd MMMM',
  full: 'EEEE, d MMMM',
  month: 'MMMM yyyy',
};

export function nameDate(date: LocalDate, form: keyof typeof PATTERNS): string {
  return format(atNoon(date), PATTERNS[form]);
}

/** "10 – 16 January", or "27 December – 2 January". */
export function nameWeek(weekStart: LocalDate): string {
  const weekEnd = addDays(weekStart, DAYS_IN_WEEK - 1);
  const isOneMonth = monthStartOf(weekStart) === monthStartOf(weekEnd);
  const start = nameDate(weekStart, isOneMonth ? 'dayOfMonth' : 'dayAndMonth');
  return `${start} – ${nameDate(weekEnd, 'dayAndMonth')}`;
}

/** "11 Shevat 5787": the Hebrew date of the civil day's daylight. */
export function nameHebrewDate(date: LocalDate): string {
  const { day, month, year } = hebrewParts(date);
  return `${day} ${month} ${year}`;
}

/** "Tevet – Shevat 5787". */
export function nameHebrewMonths(monthStart: LocalDate): string {
  const first = hebrewParts(monthStart);
  const last = hebrewParts(addDays(monthAfter(monthStart), -1));
  if (first.month === last.month) return `${last.month} ${last.year}`;

  const start = first.year === last.year ? first.month : `${first.month} ${first.year}`;
  return `${start} – ${last.month} ${last.year}`;
}

function hebrewParts(date: LocalDate): { day: number; month: string; year: number } {
  const { day, monthName, year } = toJewishDate(atNoon(date));
  return { day, month: MONTH_SPELLINGS[monthName] ?? monthName, year };
}

/** Both libraries read a Date's local fields, and no clock change skips noon. */
function atNoon(date: LocalDate): Date {
  return parseISO(`${date}T12:00`);
}
