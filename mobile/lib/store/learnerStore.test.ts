import AsyncStorage from '@react-native-async-storage/async-storage';
import { noNetwork, startFakeServer } from '@/testing/fakeServer';
import { wait } from '@/testing/phone';
import { watchEvent } from '@/testing/samples';
import { LEARNER, openTestAccount, relaunch, secondsToday } from '@/testing/signedIn';
import { writeStored } from './storage';
import { useToast } from './toasts';

let server, account;

beforeEach(async () => {
  server = startFakeServer();
  account = await openTestAccount();
});

const state = () => account.store.getState();

async function secondsAfterOfflineRelaunch() {
  server.fault = noNetwork;
  return secondsToday(await relaunch(account));
}

it('keeps unsent minutes through a relaunch', async () => {
  state().finishDraft(watchEvent(300));

  expect(await secondsAfterOfflineRelaunch()).toBe(300);
});

it('counts the viewing that was in progress when the app was killed', async () => {
  state().saveDraft(watchEvent(42));

  expect(await secondsAfterOfflineRelaunch()).toBe(42);
});

it('counts a viewing once when a kill left it both queued and as the draft', async () => {
  const event = watchEvent(42);
  state().finishDraft(event);
  await writeStored(LEARNER.learnerId, { draft: event });

  expect(await secondsAfterOfflineRelaunch()).toBe(42);
});

it('counts a viewing once when a kill left it both in the snapshot and in the outbox', async () => {
  state().finishDraft(watchEvent(42));
  const { outbox } = state();
  await account.sync.now();
  await writeStored(LEARNER.learnerId, { outbox });

  expect(await secondsAfterOfflineRelaunch()).toBe(42);
});

describe('a write that fails', () => {
  beforeEach(() => {
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
    state().finishDraft(watchEvent(300));
  });

  it('is reported', async () => {
    await wait(0);

    expect(useToast.getState().message).toMatch(/couldn’t save/);
  });

  it('is made again, so nothing is lost', async () => {
    await wait(2);

    expect(await secondsAfterOfflineRelaunch()).toBe(300);
  });
});
