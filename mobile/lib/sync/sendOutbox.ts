import {
  meetsGoal,
  totalOn,
  WATCH_EVENT_BATCH_LIMIT,
  watchEventReplySchema,
  type DayTotal,
  type GoalChange,
  type WatchEvent,
} from '@keva/core';
import { isRefusal, type Api } from '@/lib/api';
import { deviceQuery } from '@/lib/store/deviceDate';
import { showToast } from '@/lib/store/toasts';
import { callFor } from './callFor';
import type { Change, OutboxEntry } from './changes';

/** What the server has answered for, so that a retry goes on from where the last try stopped. */
const delivered = new WeakSet<Change | WatchEvent>();

/** Sends each change in order, after the watch events that came before it. */
export async function sendOutbox(
  api: Api,
  outbox: OutboxEntry[],
  dayTotals: DayTotal[],
): Promise<void> {
  for (const [place, { key, change }] of outbox.entries()) {
    if (change.type === 'watch' || delivered.has(change)) continue;
    await sendEvents(api, eventsIn(outbox.slice(0, place)));
    if (change.type === 'setGoal')
      await sendEvents(api, eventsThatMet(change.goalChange, outbox, dayTotals));

    await api.send({ ...callFor(change, deviceQuery()), idempotencyKey: key }).catch(dropIfInvalid);
    delivered.add(change);
  }
  await sendEvents(api, eventsIn(outbox));
}

/**
 * The server puts off a late goal change that would undo a learned day. So if the day went on to meet
 * its new goal, the server must have all of that day first.
 */
function eventsThatMet(
  { dailyGoalMinutes, localDate }: GoalChange,
  outbox: OutboxEntry[],
  dayTotals: DayTotal[],
): WatchEvent[] {
  if (!meetsGoal(totalOn(dayTotals, localDate), dailyGoalMinutes)) return [];
  return eventsIn(outbox).filter((event) => event.localDate === localDate);
}

function eventsIn(entries: OutboxEntry[]): WatchEvent[] {
  return entries.flatMap(({ change }) => (change.type === 'watch' ? change.event : []));
}

async function sendEvents(api: Api, events: WatchEvent[]): Promise<void> {
  const unsent = events.filter((event) => !delivered.has(event));
  while (unsent.length > 0) {
    const batch = unsent.splice(0, WATCH_EVENT_BATCH_LIMIT);
    const { passedOver } = await api.request(
      { method: 'POST', path: '/watch-events', query: deviceQuery(), body: { events: batch } },
      watchEventReplySchema,
    );
    for (const event of batch) delivered.add(event);
    if (passedOver[0]) showToast(`A viewing couldn’t be counted. ${passedOver[0].reason}`);
  }
}

/** Only Keva's own word that a change can never succeed drops it. Anything else is tried again. */
function dropIfInvalid(error: unknown): void {
  if (!isRefusal(error, 'invalid', 'not_found')) throw error;
  showToast(`A change couldn’t be kept. ${error.message}`);
}
