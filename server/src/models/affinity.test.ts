import { beforeEach, expect, it } from 'vitest';
import { signIn } from '../testing/learner';
import { addClip, addRabbi } from '../testing/operator';
import { useTestServer } from '../testing/testServer';

const server = useTestServer();
let phone, rabbiId, clipId;

beforeEach(async () => {
  rabbiId = await addRabbi(server);
  clipId = await addClip(server, { rabbiId, topics: ['Shabbat', 'Emunah'] });
  phone = await signIn(server);
});

async function scores() {
  const rows = await server.query('SELECT key, score FROM affinity_scores');
  return Object.fromEntries(rows.map(({ key, score }) => [key.replace(rabbiId, 'ID'), score]));
}

it('adds 1 to the rabbi and to each topic for a completion', async () => {
  await phone.watch(clipId, { completed: true });

  expect(await scores()).toEqual({ 'rabbi:ID': 1, 'topic:Shabbat': 1, 'topic:Emunah': 1 });
});

it('takes a half for a skip', async () => {
  await phone.watch(clipId, { watchedSec: 4, skipped: true });

  expect(await scores()).toEqual({ 'rabbi:ID': -0.5, 'topic:Shabbat': -0.5, 'topic:Emunah': -0.5 });
});

it('takes nothing for a short event that was not a swipe away', async () => {
  await phone.watch(clipId, { watchedSec: 2, skipped: false });

  expect(await scores()).toEqual({});
});

it('moves once for an event that is uploaded twice', async () => {
  const event = phone.event(clipId, { completed: true });

  await phone.upload([event]);
  await phone.upload([event]);

  expect((await scores())['rabbi:ID']).toBe(1);
});

it('adds 5 for a follow, however often it is sent', async () => {
  await phone.follow(rabbiId);
  await phone.follow(rabbiId);

  expect(await scores()).toEqual({ 'rabbi:ID': 5 });
});

it('takes the 5 back for an unfollow, however often it is sent', async () => {
  const unfollow = () => phone.delete(`/follows/${rabbiId}`).query({ createdAt: server.now });
  await phone.follow(rabbiId);

  await unfollow();
  await unfollow();

  expect(await scores()).toEqual({ 'rabbi:ID': 0 });
});
