import { expect, it } from 'vitest';
import { addDays, localDateAt, weekOf } from './dates';

it('steps over a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('runs a week from Sunday to Saturday, across a new year', () => {
  const week = weekOf('2027-01-01');

  expect([week[0], week.at(-1)]).toEqual(['2026-12-27', '2027-01-02']);
});

it.each([
  ['America/New_York', '2027-01-11'],
  ['Asia/Jerusalem', '2027-01-12'],
])('reads one instant in %s as %s', (timeZone, date) => {
  expect(localDateAt(new Date('2027-01-12T02:00:00Z'), timeZone)).toBe(date);
});
