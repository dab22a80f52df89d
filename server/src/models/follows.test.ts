import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { signIn } from '../testing/learner';
import { addRabbi } from '../testing/operator';
import { useTestServer } from '../testing/testServer';

const server = useTestServer();
const [EARLIER, LATER] = ['2027-01-10T08:00:00.000Z', '2027-01-10T09:00:00.000Z'];
let phone, rabbiId;

beforeEach(async () => {
  rabbiId = await addRabbi(server);
  phone = await signIn(server);
});

function unfollow(createdAt) {
  return phone.delete(`/follows/${rabbiId}`).query({ createdAt }).expect(204);
}

async function followedIds() {
  return (await phone.sync()).follows.map((follow) => follow.rabbiId);
}

it('merges two devices’ follows as a union', async () => {
  const otherRabbiId = await addRabbi(server);
  const otherPhone = await signIn(server);

  await phone.follow(rabbiId, EARLIER);
  await otherPhone.follow(otherRabbiId, LATER);

  expect(await followedIds()).toEqual([rabbiId, otherRabbiId]);
});

it('removes the follow that the device knew of', async () => {
  await phone.follow(rabbiId, EARLIER);

  await unfollow(EARLIER);

  expect(await followedIds()).toEqual([]);
});

it('keeps a follow made since the one that is removed', async () => {
  await phone.follow(rabbiId, EARLIER);
  await phone.follow(rabbiId, LATER);

  await unfollow(EARLIER);

  expect(await followedIds()).toEqual([rabbiId]);
});

it('keeps another device’s earlier follow through a follow and its undo', async () => {
  await phone.follow(rabbiId, EARLIER);
  await phone.follow(rabbiId, LATER);

  await unfollow(LATER).query({ undo: true });

  expect((await phone.sync()).follows).toEqual([{ rabbiId, createdAt: EARLIER }]);
});

it('does not bring a removed follow back when its request is resent', async () => {
  const key = randomUUID();
  await phone.follow(rabbiId, EARLIER).set('Idempotency-Key', key);
  await unfollow(EARLIER);

  await phone.follow(rabbiId, EARLIER).set('Idempotency-Key', key);

  expect(await followedIds()).toEqual([]);
});

it('refuses to follow a rabbi who gave no permission', async () => {
  const hiddenId = await addRabbi(server, { permission: false });

  expect((await phone.follow(hiddenId)).status).toBe(404);
});
