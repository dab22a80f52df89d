import { onlineManager } from '@tanstack/react-query';
import { noNetwork, startFakeServer } from '@/testing/fakeServer';
import { setAppState, setConnected, wait } from '@/testing/phone';
import { watchEvent } from '@/testing/samples';
import { openTestAccount } from '@/testing/signedIn';

async function launchOffline() {
  const server = startFakeServer();
  server.fault = noNetwork;
  await openTestAccount();
  return server;
}

it('retries after 2, 4, 8 … up to 60 seconds', async () => {
  const server = await launchOffline();

  await wait(200);

  const times = server.requests.map(({ sentAt }) => sentAt / 1000);
  expect(times.slice(1).map((time, place) => time - times[place])).toEqual([
    2, 4, 8, 16, 32, 60, 60,
  ]);
});

it.each([
  ['on reconnecting', () => setConnected(true)],
  ['on coming to the front', () => setAppState('active')],
])('syncs at once %s', async (_moment, happen) => {
  const server = await launchOffline();
  await wait(70);
  server.requests.length = 0;

  happen();
  await wait(0);

  expect(server.linesSent()).toEqual(['GET /sync']);
});

it('gathers the watch events of half a minute into one upload', async () => {
  const server = startFakeServer();
  const { store } = await openTestAccount();

  for (let swipe = 0; swipe < 5; swipe += 1) {
    store.getState().finishDraft(watchEvent(6));
    await wait(6);
  }

  expect(server.linesSent()).toEqual(['GET /sync', 'POST /watch-events', 'GET /sync']);
});

it('does not sync again each time the same network is reported', async () => {
  const server = await launchOffline();
  setConnected(true);
  await wait(0);
  server.requests.length = 0;

  setConnected(true);
  await wait(0);

  expect(server.linesSent()).toEqual([]);
});

it('looks for the server two seconds after any call fails, even with an upload planned', async () => {
  const server = startFakeServer();
  const { store } = await openTestAccount();
  store.getState().finishDraft(watchEvent(6));

  onlineManager.setOnline(false);
  await wait(2);

  expect(server.events()).toHaveLength(1);
});
