import { randomUUID } from 'node:crypto';
import { totalOn } from '@keva/core';
import { openAccount } from '@/lib/account';
import { fakeServices } from './fakeServices';
import { wait } from './phone';
import { MONDAY } from './samples';

export const LEARNER = { learnerId: randomUUID(), token: 'the learner’s token' };

const opened = [];

afterEach(() => opened.splice(0).forEach((account) => account.close()));

/** The learner's account without any screens, after its first try at a sync. */
export async function openTestAccount(services = fakeServices()) {
  const account = await openAccount(services, LEARNER, () => {});
  opened.push(account);
  await wait(0);
  return account;
}

export async function relaunch(account, services) {
  await wait(0);
  account.close();
  return openTestAccount(services);
}

export function secondsToday({ store }) {
  return totalOn(store.getState().data.dayTotals, MONDAY).watchedSec;
}
