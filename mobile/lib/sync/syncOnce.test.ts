import { useToast } from '@/lib/store/toasts';
import {
  captivePortal,
  hang,
  json,
  noNetwork,
  refusal,
  startFakeServer,
} from '@/testing/fakeServer';
import { wait } from '@/testing/phone';
import { goalOf, MONDAY, watchEvent } from '@/testing/samples';
import { openTestAccount, secondsToday } from '@/testing/signedIn';

let server, account;

beforeEach(async () => {
  server = startFakeServer();
  account = await openTestAccount();
  server.requests.length = 0;
});

const state = () => account.store.getState();
const watch = (seconds) => state().finishDraft(watchEvent(seconds));
const setGoal = () => state().enqueue({ type: 'setGoal', goalChange: goalOf(20) });

function recordSecondsShown() {
  const shown = new Set();
  account.store.subscribe(() => shown.add(secondsToday(account)));
  return shown;
}

it('sends the outbox in order, with neighbouring watch events in one batch', async () => {
  watch(10);
  watch(20);
  setGoal();
  watch(30);

  await account.sync.now();

  expect(server.linesSent()).toEqual([
    'POST /watch-events',
    'PUT /goal',
    'POST /watch-events',
    'GET /sync',
  ]);
});

it('sends the minutes that met a raised goal ahead of the change itself', async () => {
  watch(600);
  state().enqueue({ type: 'setGoal', goalChange: { ...goalOf(20), localDate: MONDAY } });
  watch(600);

  await account.sync.now();

  expect(server.linesSent()).toEqual([
    'POST /watch-events',
    'POST /watch-events',
    'PUT /goal',
    'GET /sync',
  ]);
});

it('gets a long outbox through a connection that drops every fifth request', async () => {
  server.fault = (request) =>
    server.requests.length % 5 === 0 ? noNetwork() : server.answer(request);
  for (let count = 0; count < 10; count += 1) setGoal();

  await wait(10);

  expect(state().outbox).toEqual([]);
});

it('sends a month of offline events in batches of 500', async () => {
  for (let count = 0; count < 1200; count += 1) watch(1);

  await account.sync.now();

  expect(server.requests.flatMap(({ body }) => body?.events.length ?? [])).toEqual([500, 500, 200]);
});

it('shows 300 seconds at every moment when a reply is lost and the event is sent again', async () => {
  const shown = recordSecondsShown();
  watch(300);
  server.fault = (request) => server.answer(request) && noNetwork();
  await account.sync.now();

  server.fault = null;
  await account.sync.now();

  expect([...shown]).toEqual([300]);
  expect(state().outbox).toEqual([]);
});

it('keeps what is watched while a sync is under way', async () => {
  watch(100);
  server.fault = (request) => {
    if (request.line === 'GET /sync') watch(20);
    return server.answer(request);
  };

  await account.sync.now();

  expect(secondsToday(account)).toBe(120);
});

it('resends a change under the same key', async () => {
  server.fault = noNetwork;
  setGoal();

  await wait(2);

  const [first, second] = server.requests.map(({ headers }) => headers['Idempotency-Key']);
  expect([first, second]).toEqual([expect.any(String), first]);
});

it.each([
  ['there is no network', noNetwork],
  ['the server hangs', hang],
  ['a captive portal answers 200 with HTML', captivePortal],
  ['something else answers 200 with JSON', () => json({ ok: true })],
  ['a proxy answers 400 in words of its own', () => json({ message: 'Bad request' }, 400)],
  ['the server fails', () => refusal('internal')],
])('keeps a change when %s', async (_situation, fault) => {
  server.fault = (request) =>
    request.line === 'PUT /goal' ? fault(request) : server.answer(request);
  setGoal();

  await wait(20);

  expect(state().outbox).toHaveLength(1);
});

it('drops a change that Keva calls invalid, and says why', async () => {
  server.routes['PUT /goal'] = () => refusal('invalid', 'That is no goal.');
  setGoal();

  await wait(0);

  expect(state().outbox).toEqual([]);
  expect(useToast.getState().message).toContain('That is no goal.');
});
