import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { signIn } from '../testing/learner';
import { addClip, withdrawClip } from '../testing/operator';
import { useTestServer } from '../testing/testServer';

const server = useTestServer();
let phone, clipId;

beforeEach(async () => {
  clipId = await addClip(server);
  phone = await signIn(server);
  await phone.setGoal(10);
});

async function secondsByDate() {
  const { dayTotals } = await phone.sync();
  return Object.fromEntries(dayTotals.map((total) => [total.localDate, total.watchedSec]));
}

it('counts an event that is uploaded twice once', async () => {
  const event = phone.event(clipId, { watchedSec: 300 });

  await phone.upload([event]);
  await phone.upload([event, event]);

  expect(await secondsByDate()).toEqual({ '2027-01-10': 300 });
});

it('loses no second when uploads come in parallel', async () => {
  await Promise.all(Array.from({ length: 25 }, () => phone.watch(clipId, { watchedSec: 10 })));

  expect(await secondsByDate()).toEqual({ '2027-01-10': 250 });
});

it('stores the day and the streak along with the events, before any sync', async () => {
  await phone.watch(clipId, { watchedSec: 659 });

  const rows = await server.query(
    'SELECT minutes, status, current FROM day_records JOIN streak_states USING (user_id)',
  );

  expect(rows).toEqual([{ minutes: 10, status: 'learned', current: 1 }]);
});

it('counts time spent on a clip that was withdrawn since', async () => {
  await withdrawClip(server, clipId);

  await phone.watch(clipId);

  expect(await secondsByDate()).toEqual({ '2027-01-10': 60 });
});

it.each([
  ['a date that does not exist', { localDate: '2027-02-30' }, /date does not exist/],
  ['negative seconds', { watchedSec: -5 }, /negative/],
  ['absurd seconds', { watchedSec: 1e9 }, /at most/],
  ['an unknown clip', { clipId: randomUUID() }, /no such clip/],
])('passes over an event with %s, and names it', async (_fault, fields, reason) => {
  const bad = phone.event(clipId, fields);

  const { body } = await phone.upload([phone.event(clipId), bad]);

  expect(body.passedOver).toEqual([
    { index: 1, id: bad.id, reason: expect.stringMatching(reason) },
  ]);
});

it('counts the rest of a batch that holds bad events', async () => {
  await phone.upload([null, phone.event(clipId, { watchedSec: -5 }), phone.event(clipId)]);

  expect(await secondsByDate()).toEqual({ '2027-01-10': 60 });
});

it('takes a batch of 500 events', async () => {
  await phone.upload(Array.from({ length: 500 }, () => phone.event(clipId, { watchedSec: 1 })));

  expect(await secondsByDate()).toEqual({ '2027-01-10': 500 });
});

it('refuses a batch of 501 events whole, and says why', async () => {
  const reply = await phone.upload(Array.from({ length: 501 }, () => phone.event(clipId)));

  expect(reply.body.error.message).toBe('events: A batch holds at most 500 events.');
  expect(await secondsByDate()).toEqual({});
});

it.each([
  ['later than the date in UTC+14', '2027-01-12'],
  ['earlier than the day before the account was made', '2027-01-08'],
])('moves an event dated %s to the learner’s current date', async (_when, localDate) => {
  await phone.watch(clipId, { localDate });

  expect(await secondsByDate()).toEqual({ '2027-01-10': 60 });
});

it.each(['2027-01-09', '2027-01-11'])('believes %s, which some zone allows', async (localDate) => {
  await phone.watch(clipId, { localDate });

  expect(await secondsByDate()).toEqual({ [localDate]: 60 });
});

it('reads a timestamp in the future as now', async () => {
  await phone.watch(clipId, { createdAt: '2031-01-01T00:00:00Z' });

  expect(await server.query('SELECT created_at FROM watch_events')).toEqual([
    { created_at: server.now },
  ]);
});
