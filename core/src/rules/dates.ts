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
function weekdayOf(date: LocalDate): number {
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

/** Reads the date of any instant in `timeZone`, or in the zone that the system is in right now. */
export function dateReader(timeZone?: string): (instant: Date) => LocalDate {
  const formatter = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    ...(timeZone && { timeZone }),
  });
  return (instant) => {
    const [month, day, year] = formatter.format(instant).split('/');
    return `${year}-${month}-${day}`;
  };
}

/** With a new reader each time, because Hermes otherwise keeps the zone of the app's launch. */
export function localDateAt(instant: Date, timeZone?: string): LocalDate {
  return dateReader(timeZone)(instant);
}
