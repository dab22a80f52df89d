import { randomUUID } from 'node:crypto';
import { SAVE_LIMIT } from '@keva/core';
import { beforeEach, expect, it } from 'vitest';
import { signIn } from '../testing/learner';
import { addClip, addClips, withdrawClip } from '../testing/operator';
import { useTestServer } from '../testing/testServer';

const server = useTestServer();
const [EARLIER, LATER] = ['2027-01-10T08:00:00.000Z', '2027-01-10T09:00:00.000Z'];
let phone, clipId;

beforeEach(async () => {
  clipId = await addClip(server, { title: 'Two candles' });
  phone = await signIn(server);
});

const saves = async () => (await phone.sync()).saves;
const savedIds = async () => (await saves()).map((save) => save.clipId);

it('merges two devices’ saves as a union, newest first', async () => {
  const otherClipId = await addClip(server);
  const otherPhone = await signIn(server);

  await otherPhone.save(otherClipId, LATER);
  await phone.save(clipId, EARLIER);

  expect(await savedIds()).toEqual([otherClipId, clipId]);
});

it('holds a clip once, however often it is saved', async () => {
  await phone.save(clipId, LATER);
  await phone.save(clipId, EARLIER);

  expect(await saves()).toMatchObject([{ savedAt: LATER, clip: { title: 'Two candles' } }]);
});

it('removes the save that the device knew of', async () => {
  await phone.save(clipId, EARLIER);

  await phone.unsave(clipId, EARLIER);

  expect(await savedIds()).toEqual([]);
});

it('keeps a save made since the one that is removed', async () => {
  await phone.save(clipId, EARLIER);
  await phone.save(clipId, LATER);

  await phone.unsave(clipId, EARLIER);

  expect(await savedIds()).toEqual([clipId]);
});

it('keeps another device’s earlier save through a save and its undo', async () => {
  await phone.save(clipId, EARLIER);
  await phone.save(clipId, LATER);

  await phone.unsave(clipId, LATER).query({ undo: true });

  expect(await saves()).toMatchObject([{ clipId, savedAt: EARLIER }]);
});

it('removes a save by its undo when no other device made it', async () => {
  await phone.save(clipId, LATER);

  await phone.unsave(clipId, LATER).query({ undo: true });

  expect(await savedIds()).toEqual([]);
});

it('reads a time in the future as now', async () => {
  await phone.save(clipId, '2099-01-01T00:00:00Z');

  expect(await saves()).toMatchObject([{ savedAt: server.now.toISOString() }]);
});

it('keeps a withdrawn clip’s save, and says nothing of the clip', async () => {
  await phone.save(clipId);

  await withdrawClip(server, clipId);

  expect(await saves()).toMatchObject([{ clipId, clip: null }]);
});

it('keeps the offline mark when another device saves the clip again', async () => {
  await phone.save(clipId, EARLIER);
  await phone.put(`/saves/${clipId}/offline`, { offlineRequested: true });

  await phone.save(clipId, LATER);

  expect(await saves()).toMatchObject([{ offlineRequested: true }]);
});

it('refuses a clip that never existed', async () => {
  expect((await phone.save(randomUUID())).status).toBe(404);
});

it('refuses a save past the limit, and loses none', async () => {
  await server.query(
    'INSERT INTO saves (user_id, clip_id, saved_at) SELECT $1, unnest($2::uuid[]), now()',
    [phone.id, await addClips(server, SAVE_LIMIT)],
  );

  const { body } = await phone.save(clipId).expect(400);

  expect(body.error.message).toContain('up to 4000 clips');
  expect(await saves()).toHaveLength(SAVE_LIMIT);
});
