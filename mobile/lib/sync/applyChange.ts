import { addToDayTotals, type Snapshot } from '@keva/core';
import type { Change } from './changes';

/** The learner's data as it will be once the server has the change. */
export function applyChange(data: Snapshot, change: Change): Snapshot {
  return { ...data, ...changedFields(data, change) };
}

function changedFields(data: Snapshot, change: Change): Partial<Snapshot> {
  switch (change.type) {
    case 'watch':
      return { dayTotals: addToDayTotals(data.dayTotals, change.event) };
    case 'setGoal':
      return { goalChanges: [...data.goalChanges, change.goalChange] };
    case 'follow':
      return {
        follows: [...without(data.follows, 'rabbiId', change.follow.rabbiId), change.follow],
      };
    case 'unfollow':
      return { follows: without(data.follows, 'rabbiId', change.follow.rabbiId) };
  }
}

function without<Item>(items: Item[], field: keyof Item, value: string): Item[] {
  return items.filter((item) => item[field] !== value);
}
