import { expect, it } from 'vitest';
import { buildRecap, recapWeekStart } from './recap';

const WEEK = '2027-01-10';

function watched(fields) {
  const usual = { clipId: 'clip', rabbiId: 'lev', localDate: WEEK, watchedSec: 60 };
  return { ...usual, completed: false, ...fields };
}

it.each(['2027-01-17', '2027-01-23'])('covers the last completed week on %s', (today) => {
  expect(recapWeekStart(today)).toBe(WEEK);
});

it('counts the minutes of days that fell short', () => {
  const events = [
    watched({ watchedSec: 90 }),
    watched({ watchedSec: 90, localDate: '2027-01-16' }),
  ];

  expect(buildRecap(WEEK, events, []).minutes).toBe(3);
});

it('leaves out the weeks on either side', () => {
  const events = ['2027-01-09', WEEK, '2027-01-17'].map((localDate) => watched({ localDate }));

  expect(buildRecap(WEEK, events, []).minutes).toBe(1);
});

it('leaves Shmita out of the days learned', () => {
  const days = [
    { localDate: '2027-01-10', status: 'learned' },
    { localDate: '2027-01-11', status: 'shmita' },
  ];

  expect(buildRecap(WEEK, [watched()], days).daysLearned).toBe(1);
});

it('counts a clip finished twice as one', () => {
  const events = [watched({ completed: true }), watched({ completed: true })];

  expect(buildRecap(WEEK, events, []).clipsCompleted).toBe(1);
});

it('names the three rabbis watched for longest', () => {
  const events = Object.entries({ tal: 10, oren: 50, lev: 70, brandt: 30 }).map(
    ([rabbiId, watchedSec]) => watched({ rabbiId, watchedSec }),
  );

  const { topRabbis } = buildRecap(WEEK, events, []);

  expect(topRabbis.map((rabbi) => rabbi.rabbiId)).toEqual(['lev', 'oren', 'brandt']);
});

it('is not offered for a week with no learning', () => {
  expect(buildRecap(WEEK, [watched({ watchedSec: 0 })], [])).toBeNull();
});
