import {
  addToDay,
  evaluateProgress,
  goalOn,
  meetsGoal,
  totalOn,
  type DailyGoal,
  type DayTotal,
  type GoalChange,
  type LocalDate,
  type Progress,
} from '@keva/core';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAccount, useLearner } from '@/lib/account';
import type { LearnerState } from './learnerStore';
import { nowAfter } from './timestamps';

/** A day's total beside the goal that it had. */
export interface DayStanding extends DayTotal {
  goal: DailyGoal;
}

export function standingOn(
  { dayTotals, goalChanges }: LearnerState['data'],
  date: LocalDate,
): DayStanding {
  return { ...totalOn(dayTotals, date), goal: goalToShow(goalChanges, date) };
}

/** Days before the first choice had no goal; they are shown against that first one. */
function goalToShow(goalChanges: GoalChange[], date: LocalDate): DailyGoal {
  const goal = goalOn(goalChanges, date);
  return goal === undefined ? (goalChanges[0]?.dailyGoalMinutes ?? null) : goal;
}

/** The phone's date, unless the server has said that this date cannot be right. */
function selectToday({ synced, deviceDate }: LearnerState): LocalDate {
  return synced?.dateSent === deviceDate ? synced.dateUsed : deviceDate;
}

function selectStanding(state: LearnerState): DayStanding {
  const standing = standingOn(state.data, selectToday(state));
  if (state.draft?.localDate !== standing.localDate) return standing;
  return { ...standing, ...addToDay(standing, state.draft) };
}

export function useToday(): LocalDate {
  return useLearner(selectToday);
}

/** Includes the viewing in progress, so it changes each second while a clip plays. */
export function useTodayStanding(): DayStanding {
  return useLearner(useShallow(selectStanding));
}

export function useIsTodayLearned(): boolean {
  return useLearner((state) => {
    const standing = selectStanding(state);
    return meetsGoal(standing, goalOn(state.data.goalChanges, standing.localDate));
  });
}

export function useProgress(): Progress {
  const dayTotals = useLearner((state) => state.data.dayTotals);
  const goalChanges = useLearner((state) => state.data.goalChanges);
  const today = useToday();
  return useMemo(
    () => evaluateProgress({ dayTotals, goalChanges }, today),
    [dayTotals, goalChanges, today],
  );
}

export function useSetGoal(): (goal: DailyGoal) => void {
  const { store } = useAccount();
  return (dailyGoalMinutes) => {
    const state = store.getState();
    const changedAt = nowAfter(state.data.goalChanges.map((change) => change.changedAt));
    const localDate = selectToday(state);
    state.enqueue({ type: 'setGoal', goalChange: { dailyGoalMinutes, localDate, changedAt } });
  };
}
