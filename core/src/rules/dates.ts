/** A civil date, `YYYY-MM-DD`. Two of them compare correctly as strings. */
export type LocalDate = string;

export const DAYS_IN_WEEK = 7;

// UTC serves only as a calendar without clock changes; these are never instants in anyone's day.
function toCalendar(date: LocalDate): Date {
  return new Date(`${date}T00:00:00Z`);
}

export function addDays(date: LocalDate, count: number): LocalDate {
  const calendar = toCalendar(date);
  calendar.setUTCDate(calendar.getUTCDate() + count);
  return calendar.toISOString().slice(0, 10);
}

/** 0 is Sunday and 6 is Saturday. */
export function weekdayOf(date: LocalDate): number {
  return toCalendar(date).getUTCDay();
}

/** Weeks run Sunday to Saturday in every locale. */
export function weekStartOf(date: LocalDate): LocalDate {
  return addDays(date, -weekdayOf(date));
}

export function weekOf(date: LocalDate): LocalDate[] {
  const sunday = weekStartOf(date);
  return datesThrough(sunday, addDays(sunday, DAYS_IN_WEEK - 1));
}

/** Every date from `first` to `last`, both included. */
export function datesThrough(first: LocalDate, last: LocalDate): LocalDate[] {
  const dates: LocalDate[] = [];
  for (let date = first; date <= last; date = addDays(date, 1)) dates.push(date);
  return dates;
}

/**
 * The date at `instant` in `timeZone`, or in the system's zone when none is given. The formatter is
 * made anew because Hermes otherwise keeps the zone that the app was launched in.
 */
export function localDateAt(instant: Date, timeZone?: string): LocalDate {
  const [month, day, year] = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    ...(timeZone && { timeZone }),
  })
    .format(instant)
    .split('/');
  return `${year}-${month}-${day}`;
}
