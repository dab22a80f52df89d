import { monthAfter, nameHebrewDate, nameHebrewMonths, nameWeek, weeksOfMonth } from './calendar';

it('lays a month out in whole weeks from Sunday', () => {
  const dates = weeksOfMonth('2027-01-01').flat();

  expect([dates[0], dates.at(-1)]).toEqual(['2026-12-27', '2027-02-06']);
});

it('steps from February to March', () => {
  expect(monthAfter('2027-02-01')).toBe('2027-03-01');
});

it.each([
  ['2027-01-19', '11 Shevat 5787'],
  ['2027-03-23', '14 Adar II 5787'],
])('names %s as %s', (date, name) => {
  expect(nameHebrewDate(date)).toBe(name);
});

it('names both Hebrew years in the month of Rosh Hashanah', () => {
  expect(nameHebrewMonths('2026-09-01')).toBe('Elul 5786 – Tishrei 5787');
});

it('names both months of a week that spans two', () => {
  expect(nameWeek('2026-12-27')).toBe('27 December – 2 January');
});
