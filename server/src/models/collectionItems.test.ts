import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { signIn } from '../testing/learner';
import { addClips } from '../testing/operator';
import { useTestServer } from '../testing/testServer';

const server = useTestServer();
const [CREATED, EARLIER, LATER] = ['07', '08', '09'].map((hour) => `2027-01-10T${hour}:00:00Z`);
const PATH = `/collections/${randomUUID()}`;
let phone, first, second, third;

// Three saves, of which the first two are in the collection.
beforeEach(async () => {
  [first, second, third] = await addClips(server, 3);
  phone = await signIn(server);
  for (const clipId of [first, second, third]) await phone.save(clipId, CREATED);
  await phone.put(PATH, { name: 'Emunah', createdAt: CREATED });
  for (const clipId of [first, second]) await add(clipId);
});

const add = (clipId) => phone.put(`${PATH}/clips/${clipId}`);
const reorder = (clipIds, reorderedAt) => phone.put(`${PATH}/order`, { clipIds, reorderedAt });
const clipIds = async () => (await phone.sync()).collections[0].clipIds;

it('leaves a clip in its place when it is added again', async () => {
  await add(first);

  expect(await clipIds()).toEqual([first, second]);
});

it('removes one clip, and leaves the rest', async () => {
  await phone.delete(`${PATH}/clips/${first}`);

  expect(await clipIds()).toEqual([second]);
});

it('keeps the reorder that was made last, whichever arrives last', async () => {
  await reorder([second, first], LATER);
  await reorder([first, second], EARLIER);

  expect(await clipIds()).toEqual([second, first]);
});

it('keeps a clip that the reorder did not know of at the end', async () => {
  await add(third);

  await reorder([second, first], LATER);

  expect(await clipIds()).toEqual([second, first, third]);
});

it('takes a clip out when its save is removed', async () => {
  await phone.unsave(first, CREATED);

  expect(await clipIds()).toEqual([second]);
});

it('keeps a clip whose save outlives a removal', async () => {
  await phone.save(first, LATER);

  await phone.unsave(first, CREATED);

  expect(await clipIds()).toEqual([first, second]);
});

it('refuses a clip that is not saved', async () => {
  await phone.unsave(third, CREATED);

  expect((await add(third)).status).toBe(404);
});

it('leaves the saves when the collection is deleted', async () => {
  await phone.delete(PATH).expect(204);

  expect((await phone.sync()).saves).toHaveLength(3);
});

it('refuses a clip once the collections hold 10,000 between them', async () => {
  await server.query(
    `WITH made AS (
       INSERT INTO collections (id, user_id, name, created_at, updated_at)
       SELECT gen_random_uuid(), $1, n, now(), now() FROM generate_series(1, 100) AS n RETURNING id)
     INSERT INTO collection_items SELECT id, unnest($2::uuid[]), 1 FROM made`,
    [phone.id, await addClips(server, 100)],
  );

  expect((await add(third)).body.error.message).toContain('up to 10000 clips');
});
