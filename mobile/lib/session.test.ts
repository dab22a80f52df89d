import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { hang, json, refusal, startFakeServer } from '@/testing/fakeServer';
import { fakeServices } from '@/testing/fakeServices';
import { wait } from '@/testing/phone';
import { watchEvent } from '@/testing/samples';
import { LEARNER, secondsToday } from '@/testing/signedIn';
import { Session } from './session';

let server, services, session;

beforeEach(() => {
  server = startFakeServer();
  services = fakeServices();
  session = new Session(services);
});

afterEach(() => session.close());

const account = () => session.store.getState().account;

async function signIn(reply = LEARNER) {
  await session.signIn(reply);
  await wait(0);
}

async function relaunch() {
  session.close();
  session = new Session(services);
  await session.restore();
}

describe('a launch', () => {
  it('opens the account without waiting for the server', async () => {
    await signIn();
    server.fault = hang;

    await relaunch();

    expect(account().learnerId).toBe(LEARNER.learnerId);
  });

  it('takes a token with no stored state for a fresh install', async () => {
    await signIn();
    await AsyncStorage.clear();

    await relaunch();

    expect(account()).toBeNull();
  });

  it('does not start afresh over storage that it cannot read', async () => {
    await signIn();
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('disk I/O error'));

    await relaunch();

    expect(session.store.getState().status).toBe('unreadable');
  });
});

describe('a 401', () => {
  async function expireWithUnsentMinutes(answer = () => refusal('unauthorized')) {
    await signIn();
    account().store.getState().finishDraft(watchEvent(300));
    server.fault = answer;
    await account().sync.now();
    await wait(0);
    server.fault = null;
  }

  it('signs the learner out', async () => {
    await expireWithUnsentMinutes();

    expect([account(), await services.tokenStore.read()]).toEqual([null, null]);
  });

  it('signs nobody out when it is not Keva’s own', async () => {
    await expireWithUnsentMinutes(() => json({ message: 'Log in to the hotel Wi-Fi' }, 401));

    expect(account()).not.toBeNull();
  });

  it('keeps unsent minutes for the same learner’s next sign-in', async () => {
    await expireWithUnsentMinutes();

    await signIn();

    expect(server.events()).toMatchObject([{ watchedSec: 300 }]);
  });

  it('leaves the learner’s address nowhere on the phone', async () => {
    await expireWithUnsentMinutes();

    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

    expect(stored.join()).not.toContain(server.snapshot.learner.email);
  });

  it('never gives unsent minutes to another account', async () => {
    await expireWithUnsentMinutes();

    await signIn({ learnerId: randomUUID(), token: 'another token' });

    expect([server.events(), secondsToday(account())]).toEqual([[], 0]);
  });
});
