import { syncReplySchema } from '@keva/core';
import type { Api } from '@/lib/api';
import { deviceQuery } from '@/lib/store/deviceDate';
import type { LearnerStore } from '@/lib/store/learnerStore';
import { sendOutbox } from './sendOutbox';

/**
 * Sends the outbox, then swaps what was sent for a fresh snapshot in one step. A failure at any point
 * leaves the store as it was, so minutes neither dip nor double.
 */
export async function syncOnce(api: Api, store: LearnerStore): Promise<void> {
  const { outbox, synced, data } = store.getState();
  await sendOutbox(api, outbox, data.dayTotals);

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
