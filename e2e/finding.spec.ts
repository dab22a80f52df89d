import { clipTitled } from './support/backend';
import { expect, test } from './support/test';

test.beforeEach(async ({ phone, backend }) => {
  await backend.addLearner();
  await phone.signIn();
});

test('check 6: a phrase from one cue finds its clip, which starts at that cue', async ({
  phone,
}) => {
  const clip = clipTitled('No two coins alike');
  const cue = clip.cues.find(({ text }) => text.includes('who you are'));
  await phone.search('In transcripts', 'who you are');

  await phone.tap(/^No two coins alike/);

  const { startSec } = await phone.expectPlaying();
  expect(await phone.clipTitle()).toBe(clip.title);
  expect(startSec).toBeCloseTo(cue.startMs / 1000, 0);
});

test('a topic opens a feed of its clips', async ({ phone }) => {
  await phone.search('Topics', 'shabbos');

  await phone.tap(/^Shabbat/);
  await phone.expectPlaying();
  await phone.swipe();

  await expect(phone.button('More on Shabbat')).toBeVisible();
});

test('following from a profile fills the Following feed', async ({ phone }) => {
  await phone.search('Rabbis', 'oren');
  await phone.tap(/^Rabbi D. Oren/);

  await phone.tap('Follow');
  await phone.goBack(2);
  await phone.openTab('Following');

  await expect(phone.button('Following Rabbi D. Oren')).toBeVisible();
});

test('the feed goes on from where it was, after another pager has played', async ({ phone }) => {
  await phone.watchUntil(2);
  const title = await phone.clipTitle();
  await phone.playFromProfile('Rabbi D. Oren', 'Enough for today');

  await phone.goBack(3);

  expect((await phone.expectPlaying()).startSec).toBeGreaterThanOrEqual(2);
  expect(await phone.clipTitle()).toBe(title);
});

test('the feed plays on after Back from one of its topics', async ({ phone }) => {
  await phone.expectPlaying();
  const title = await phone.clipTitle();
  await phone.click(phone.button(/^More on/).first());
  await phone.button('Back').waitFor();
  await phone.expectPlaying();

  await phone.goBack();

  await phone.expectPlaying();
  expect(await phone.clipTitle()).toBe(title);
});

test('For You keeps its place through a look at Following', async ({ phone }) => {
  await phone.swipe();
  await phone.tap(/^Follow Rabbi/);
  const title = await phone.clipTitle();
  await phone.openTab('Following');
  await phone.expectPlaying();

  await phone.openTab('For You');

  await phone.expectPlaying();
  expect(await phone.clipTitle()).toBe(title);
});

test('time in a rabbi’s clips counts toward the goal', async ({ phone, backend }) => {
  const { id, title } = clipTitled('Enough for today');
  await phone.playFromProfile('Rabbi D. Oren', title);
  await phone.watchUntil(2);

  await phone.tap(/Open Seder$/);

  const counted = () =>
    backend.query('SELECT FROM watch_events WHERE clip_id = $1 AND watched_sec > 0', [id]);
  await expect.poll(counted).not.toEqual([]);
});
