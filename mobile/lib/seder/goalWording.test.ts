import { dayOf, MONDAY } from '@/testing/samples';
import { describeGoalChange, describeStanding, headlineFor } from './goalWording';

const today = (goal, watchedSec, clips) => ({ goal, ...dayOf(MONDAY, watchedSec, clips) });

it.each([
  [today(10, 599), '9 of 10 minutes'],
  [today(null, 130, 0), '0 of 1 clip · 2 minutes'],
  [today(null, 70, 3), '1 of 1 clip · 1 minute'],
])('describes %j as “%s”', (standing, words) => {
  expect(describeStanding(standing)).toBe(words);
});

it.each([
  [today(10, 599), '1 minute to go'],
  [today(20, 1200), 'Today is done'],
  [today(null, 900, 0), 'One clip to go'],
])('heads %j with “%s”', (standing, words) => {
  expect(headlineFor(standing)).toBe(words);
});

it.each([
  ['raising it on an open day', today(10, 420), 20, 'Today will need 13 more minutes.'],
  [
    'raising it on a learned day',
    today(10, 660),
    20,
    'This reopens today: it will need 9 more minutes.',
  ],
  ['lowering it far enough', today(20, 660), 10, 'This finishes today at once.'],
  ['no limit before a clip is finished', today(10, 30), null, 'Today will need one finished clip.'],
  ['a goal that is also met', today(10, 1300), 20, 'Today stays done.'],
])('says what %s does to today', (_change, standing, goal, words) => {
  expect(describeGoalChange(standing, goal)).toBe(words);
});
