import {
  syncReplySchema,
  WATCH_EVENT_BATCH_LIMIT,
  watchEventReplySchema,
  type WatchEvent,
} from '@keva/core';
import { isRefusal, type Api } from '@/lib/api';
import { deviceDate, deviceTimeZone } from '@/lib/store/deviceDate';
import type { LearnerStore } from '@/lib/store/learnerStore';
import { showToast } from '@/lib/store/toasts';
import { callFor } from './callFor';
import type { OutboxEntry } from './changes';

/**
 * Sends the outbox in order, then swaps what was sent for a fresh snapshot in one step. A failure at
 * any point leaves the store as it was, so minutes neither dip nor double.
 */
export async function syncOnce(api: Api, store: LearnerStore): Promise<void> {
  const { outbox, synced } = store.getState();
  await sendInOrder(api, outbox);

  const query = deviceQuery();
  // The phone works out the days and the streak itself, by the same rule as the server.
  const { today, days, streak, ...snapshot } = await api.request(
    { path: '/sync', query },
    syncReplySchema,
  );
  store.getState().acceptSnapshot({
    snapshot,
    sentThrough: outbox.at(-1)?.number ?? synced?.sentThrough ?? 0,
    dateSent: query.today,
    dateUsed: today,
  });
}

async function sendInOrder(api: Api, outbox: OutboxEntry[]): Promise<void> {
  let events: WatchEvent[] = [];
  for (const { key, change } of outbox) {
    if (change.type === 'watch') {
      events.push(change.event);
      continue;
    }
    await sendEvents(api, events);
    events = [];
    await api.send({ ...callFor(change, deviceQuery()), idempotencyKey: key }).catch(dropIfInvalid);
  }
  await sendEvents(api, events);
}

async function sendEvents(api: Api, events: WatchEvent[]): Promise<void> {
  for (let start = 0; start < events.length; start += WATCH_EVENT_BATCH_LIMIT) {
    const body = { events: events.slice(start, start + WATCH_EVENT_BATCH_LIMIT) };
    const { passedOver } = await api.request(
      { method: 'POST', path: '/watch-events', query: deviceQuery(), body },
      watchEventReplySchema,
    );
    if (passedOver[0]) showToast(`A viewing couldn’t be counted. ${passedOver[0].reason}`);
  }
}

/** Only Keva's own word that a change can never succeed drops it. Anything else is tried again. */
function dropIfInvalid(error: unknown): void {
  if (!isRefusal(error, 'invalid', 'not_found')) throw error;
  showToast(`A change couldn’t be kept. ${error.message}`);
}

function deviceQuery(): { today: string; timezone: string } {
  return { today: deviceDate(), timezone: deviceTimeZone() };
}
