import { addDays, evaluateProgress } from '@keva/core';
import { dayOf, goalOf } from '@/testing/samples';
import { describeStreak, explainDay } from './streakWording';

/** One mark a day from a Sunday: `L` is learned and `.` is not. The last is today. */
function history(marks) {
  const dates = [...marks].map((_, place) => addDays('2027-01-10', place));
  const dayTotals = dates.map((date, place) => dayOf(date, marks[place] === 'L' ? 600 : 0));
  const today = dates.at(-1);
  return {
    dates,
    today,
    progress: evaluateProgress({ dayTotals, goalChanges: [goalOf(10)] }, today),
  };
}

it.each([
  ['the first day', '.', 'Finish today and your streak begins.'],
  ['a streak under way', 'LL.', 'Finish today and your streak reaches 3.'],
  ['a day that is done', 'LLL', 'Your streak is 3 days. Well learned.'],
  ['a spent Shmita', 'L..', 'This week’s Shmita is used, so today keeps your streak going.'],
  ['starting again', 'L...', 'A fresh start: finish today and a new streak begins.'],
])('has a sentence for %s', (_state, marks, sentence) => {
  const { progress, today } = history(marks);

  expect(describeStreak(progress, today)).toBe(sentence);
});

it.each([
  [0, 'before your first learned day'],
  [1, 'a streak began'],
  [2, 'grew to 2'],
  [3, 'Shmita day, so your streak held at 2'],
  [4, 'a streak of 2 ended here'],
  [5, 'nothing was lost'],
])('explains day %d of “.LL....” with “%s”', (place, words) => {
  const { progress, dates, today } = history('.LL....');

  expect(explainDay(progress, dates[place], today)).toContain(words);
});
