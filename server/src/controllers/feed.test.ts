import { beforeEach, describe, expect, it } from 'vitest';
import { signIn } from '../testing/learner';
import { addClip, addClips, addRabbi } from '../testing/operator';
import { useTestServer } from '../testing/testServer';

const server = useTestServer();
let phone;

beforeEach(async () => {
  phone = await signIn(server);
});

async function page(query = {}) {
  const { body } = await phone.get('/feed').query(query).expect(200);
  return { ...body, ids: body.clips.map((clip) => clip.id) };
}

async function scrollThrough(count, { afterEachPage = () => {}, ...query } = {}) {
  const ids = [];
  let cursor;
  while (ids.length < count) {
    const next = await page({ ...query, cursor });
    ids.push(...next.ids);
    cursor = next.nextCursor;
    await afterEachPage(next);
  }
  return ids.slice(0, count);
}

function watchDaysAgo(clipId, days, fields) {
  const createdAt = new Date(server.now.getTime() - days * 86_400_000);
  return phone.watch(clipId, { createdAt, ...fields });
}

/** A rabbi with 20 unseen clips, and `completions` points of affinity from one more. */
async function rabbiWith({ completions = 0, topics } = {}) {
  const rabbiId = await addRabbi(server);
  const [watchedId] = await addClips(server, 21, { rabbiId, topics });
  const completion = () => phone.event(watchedId, { completed: true });
  await phone.upload(Array.from({ length: completions }, completion));
  return rabbiId;
}

function countBy(clips, rabbiId) {
  return clips.filter((clip) => clip.rabbi.id === rabbiId).length;
}

describe('what a feed holds', () => {
  it('is only published clips of rabbis who gave permission', async () => {
    const visibleId = await addClip(server);
    await addClip(server, { status: 'withdrawn' });
    await addClip(server, { rabbiId: await addRabbi(server, { permission: false }) });

    expect((await page()).ids).toEqual([visibleId]);
  });

  it('is only followed rabbis in Following, even once it repeats', async () => {
    const rabbiId = await addRabbi(server);
    const followedIds = await addClips(server, 3, { rabbiId });
    await addClips(server, 3);
    await phone.follow(rabbiId);

    expect(new Set(await scrollThrough(9, { mode: 'following' }))).toEqual(new Set(followedIds));
  });

  it('is only the topic’s clips in a topic feed', async () => {
    const clipId = await addClip(server, { topics: ['Pirkei Avot', 'Habits'] });
    await addClip(server, { topics: ['Shabbat'] });

    expect((await page({ mode: 'topic', topic: 'Pirkei Avot' })).ids).toEqual([clipId]);
  });
});

describe('the mix', () => {
  it('gives seven slots to top affinity and two to followed rabbis', async () => {
    const favourite = await rabbiWith({ completions: 9 });
    const followed = await rabbiWith();
    await addClips(server, 200);
    await phone.follow(followed);

    const { clips } = await page();

    expect(countBy(clips, favourite)).toBeGreaterThanOrEqual(7);
    expect(countBy(clips, followed)).toBeGreaterThanOrEqual(2);
  });

  it('brings other rabbis’ clips on a favourite topic', async () => {
    await phone.watch(await addClip(server, { topics: ['Shabbat'] }), { completed: true });
    const onTopic = await rabbiWith({ topics: ['Shabbat'] });
    await addClips(server, 200);

    expect(countBy((await page()).clips, onTopic)).toBeGreaterThanOrEqual(7);
  });
});

describe('a watched clip', () => {
  it('is left out for 14 days while unseen clips remain', async () => {
    const [watchedId, unseenId] = await addClips(server, 2);
    await watchDaysAgo(watchedId, 13.9);

    expect((await page()).ids).toEqual([unseenId]);
  });

  it('may be recommended again after 14 days', async () => {
    const favouriteId = await addClip(server);
    await addClips(server, 200);
    await watchDaysAgo(favouriteId, 14.1, { completed: true });

    expect((await page()).ids).toContain(favouriteId);
  });

  it('repeats when the unseen run out, oldest-watched first', async () => {
    const [newest, oldest, unseen, middle] = await addClips(server, 4);
    await watchDaysAgo(newest, 1);
    await watchDaysAgo(oldest, 30);
    await watchDaysAgo(middle, 5);

    expect(await scrollThrough(4)).toEqual([unseen, oldest, middle, newest]);
  });
});

describe('paging', () => {
  it('repeats nothing while unseen clips remain, even as affinity changes', async () => {
    for (let count = 0; count < 5; count += 1) await addClips(server, 60);
    const followLastRabbi = ({ clips }) => phone.follow(clips.at(-1).rabbi.id);

    const ids = await scrollThrough(300, { afterEachPage: followLastRabbi });

    expect(new Set(ids).size).toBe(300);
  });

  it('loses no clip when a page’s reply is lost and it is asked for again', async () => {
    const all = await addClips(server, 15);
    const first = await page();
    await page({ cursor: first.nextCursor });

    const retried = await page({ cursor: first.nextCursor });

    expect([...first.ids, ...retried.ids].sort()).toEqual(all.sort());
  });

  it('gives a page of repeats in the same order when it is asked for again', async () => {
    await addClips(server, 8);
    const first = await page();
    await page({ cursor: first.nextCursor });

    expect((await page({ cursor: first.nextCursor })).ids).toEqual(first.ids);
  });

  it('ends at once when the catalogue is empty', async () => {
    expect(await page()).toMatchObject({ clips: [], nextCursor: null });
  });

  it('never ends with a single clip', async () => {
    const clipId = await addClip(server);

    expect(await scrollThrough(3)).toEqual([clipId, clipId, clipId]);
  });

  it('goes round three clips without one coming twice in a row', async () => {
    await addClips(server, 3);

    const ids = await scrollThrough(12);

    expect(ids.filter((id, index) => id === ids[index + 1])).toEqual([]);
  });
});
