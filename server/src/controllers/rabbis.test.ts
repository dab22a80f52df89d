import { beforeEach, expect, it } from 'vitest';
import { signIn } from '../testing/learner';
import { addClip, addClips, addRabbi, withdrawClip, withdrawPermission } from '../testing/operator';
import { useTestServer } from '../testing/testServer';

const server = useTestServer();
let phone, rabbiId;

beforeEach(async () => {
  rabbiId = await addRabbi(server);
  phone = await signIn(server);
});

async function idsOnEveryPage(path, field) {
  const ids = [];
  let cursor = '';
  while (cursor !== null) {
    const { body } = await phone.get(path).query({ cursor }).expect(200);
    ids.push(...body[field].map((row) => row.id));
    cursor = body.nextCursor;
  }
  return ids;
}

const listedClipIds = () => idsOnEveryPage(`/rabbis/${rabbiId}/clips`, 'clips');

it('pages through rabbis of one name without losing any', async () => {
  const otherIds = await Promise.all(Array.from({ length: 40 }, () => addRabbi(server)));

  expect(await idsOnEveryPage('/rabbis', 'rabbis')).toEqual([rabbiId, ...otherIds].sort());
});

it('pages through clips published at one moment without losing any', async () => {
  const clipIds = await addClips(server, 65, { rabbiId });

  expect((await listedClipIds()).sort()).toEqual(clipIds.sort());
});

it('lists a rabbi’s newest clip first', async () => {
  const olderId = await addClip(server, { rabbiId });
  const newerId = await addClip(server, { rabbiId });

  expect(await listedClipIds()).toEqual([newerId, olderId]);
});

it('leaves a withdrawn clip out of the count', async () => {
  const [clipId] = await addClips(server, 3, { rabbiId });

  await withdrawClip(server, clipId);

  expect((await phone.get(`/rabbis/${rabbiId}`)).body.clipCount).toBe(2);
});

it('has no profile for a rabbi who withdrew permission', async () => {
  await withdrawPermission(server, rabbiId);

  expect((await phone.get(`/rabbis/${rabbiId}`)).status).toBe(404);
});

it('lists no clips of a rabbi who withdrew permission', async () => {
  await addClip(server, { rabbiId });

  await withdrawPermission(server, rabbiId);

  expect(await listedClipIds()).toEqual([]);
});
