import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from './dates';
import { addToDayTotals } from './dayTotals';
import { DAILY_GOALS, goalOn, meetsGoal, placeGoalChange, wholeMinutes } from './goal';
import { evaluateProgress } from './streak';

const MONDAY = '2027-01-11';
const THURSDAY = '2027-01-14';

function change(dailyGoalMinutes, localDate, madeOn = localDate) {
  return { dailyGoalMinutes, localDate, changedAt: `${madeOn}T12:00:00.000Z` };
}

function monday(watchedSec, clipsCompleted = 0) {
  return { localDate: MONDAY, watchedSec, clipsCompleted };
}

describe('meeting the goal', () => {
  it('takes every one of its seconds', () => {
    expect([meetsGoal(monday(599), 10), meetsGoal(monday(600), 10)]).toEqual([false, true]);
  });

  it('shows 599 seconds as 9 minutes', () => {
    expect(wholeMinutes(599)).toBe(9);
  });

  it('takes one completed clip when there is no limit', () => {
    expect(meetsGoal(monday(45, 1), null)).toBe(true);
  });

  it('is not done by minutes alone when there is no limit', () => {
    expect(meetsGoal(monday(3600, 0), null)).toBe(false);
  });

  it('cannot happen before a goal is chosen', () => {
    expect(meetsGoal(monday(3600, 5), undefined)).toBe(false);
  });
});

describe('a day’s goal', () => {
  it('is not chosen before the first change', () => {
    expect(goalOn([change(null, THURSDAY)], MONDAY)).toBeUndefined();
  });

  it('is the most recently made change, even if another has a later date', () => {
    const madeAfterFlyingWest = change(20, MONDAY, '2027-01-13');

    expect(goalOn([madeAfterFlyingWest, change(10, '2027-01-12')], THURSDAY)).toBe(20);
  });
});

describe('a change that arrives late', () => {
  const history = { dayTotals: [monday(600, 1)], goalChanges: [change(10, '2027-01-01')] };

  it('keeps its date when no learned day suffers', () => {
    expect(placeGoalChange(history, change(null, MONDAY), THURSDAY).localDate).toBe(MONDAY);
  });

  it('applies from the day it arrives when it would undo a learned day', () => {
    expect(placeGoalChange(history, change(20, MONDAY), THURSDAY).localDate).toBe(THURSDAY);
  });

  it('may reopen a day that is not over', () => {
    expect(placeGoalChange(history, change(20, '2027-01-10'), MONDAY).localDate).toBe('2027-01-10');
  });
});

describe('for any history', () => {
  const TODAY = addDays(MONDAY, 30);
  const SEEDED = { seed: 115, numRuns: 300 };
  const anyDate = fc.nat(30).map((offset) => addDays(MONDAY, offset));
  const anyGoal = fc.constantFrom(...DAILY_GOALS);
  const anyEvent = fc.record({
    localDate: anyDate,
    watchedSec: fc.nat(900),
    completed: fc.boolean(),
  });
  const anyHistory = fc.record({
    dayTotals: fc.array(anyEvent, { size: 'medium' }).map((all) => all.reduce(addToDayTotals, [])),
    goalChanges: fc.array(fc.tuple(anyGoal, anyDate).map(([goal, date]) => change(goal, date))),
  });

  function daysWith(history, ...changes) {
    const goalChanges = [...history.goalChanges, ...changes];
    return evaluateProgress({ ...history, goalChanges }, TODAY).days;
  }

  it('a goal change never alters an earlier day', () => {
    const property = fc.property(anyHistory, anyGoal, anyDate, (history, goal, date) => {
      const isEarlier = (day) => day.localDate < date;

      const after = daysWith(history, change(goal, date, TODAY));

      expect(after.filter(isEarlier)).toEqual(daysWith(history).filter(isEarlier));
    });
    fc.assert(property, SEEDED);
  });

  it('a late change never takes “learned” from a day that is over', () => {
    const property = fc.property(anyHistory, anyGoal, anyDate, (history, goal, date) => {
      const learnedDates = (days) =>
        days
          .filter((day) => day.status === 'learned' && day.localDate < TODAY)
          .map((day) => day.localDate);

      const after = daysWith(history, placeGoalChange(history, change(goal, date, TODAY), TODAY));

      expect(learnedDates(after)).toEqual(expect.arrayContaining(learnedDates(daysWith(history))));
    });
    fc.assert(property, SEEDED);
  });
});
