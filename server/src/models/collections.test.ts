import { randomUUID } from 'node:crypto';
import { COLLECTION_LIMIT } from '@keva/core';
import { beforeEach, expect, it } from 'vitest';
import { signIn } from '../testing/learner';
import { useTestServer } from '../testing/testServer';

const server = useTestServer();
const [CREATED, EARLIER, LATER] = ['07', '08', '09'].map((hour) => `2027-01-10T${hour}:00:00Z`);
let phone, id;

beforeEach(async () => {
  phone = await signIn(server);
  id = randomUUID();
  await create(id, 'Emunah');
});

const create = (newId, name, createdAt = CREATED) =>
  phone.put(`/collections/${newId}`, { name, createdAt });
const rename = (name, updatedAt) => phone.patch(`/collections/${id}`, { name, updatedAt });
const names = async () => (await phone.sync()).collections.map(({ name }) => name);

it('makes one collection when its request is sent twice', async () => {
  await create(id, 'Emunah');

  expect(await names()).toEqual(['Emunah']);
});

it('keeps both when two devices make the same name, and numbers the later', async () => {
  await create(randomUUID(), ' emunah ', LATER);

  expect(await names()).toEqual(['Emunah', 'emunah 2']);
});

it('keeps the rename that was made last, whichever arrives last', async () => {
  await rename('Faith', LATER);
  await rename('Trust', EARLIER);

  expect(await names()).toEqual(['Faith']);
});

it('lets a rename change only the case of a name', async () => {
  await rename('EMUNAH', LATER);

  expect(await names()).toEqual(['EMUNAH']);
});

it('numbers a rename to a name that another device took first', async () => {
  await create(randomUUID(), 'Faith', EARLIER);

  await rename('Faith', LATER);

  expect(await names()).toEqual(['Faith 2', 'Faith']);
});

it('lets deleting beat a later rename', async () => {
  await phone.delete(`/collections/${id}`);

  await rename('Faith', LATER);

  expect(await names()).toEqual([]);
});

it('refuses a collection past the limit, and names the limit', async () => {
  await server.query(
    `INSERT INTO collections (id, user_id, name, created_at, updated_at)
     SELECT gen_random_uuid(), $1, n, now(), now() FROM generate_series(2, $2) AS n`,
    [phone.id, COLLECTION_LIMIT],
  );

  const { body } = await create(randomUUID(), 'One more').expect(400);

  expect(body.error.message).toContain('up to 200 collections');
});
